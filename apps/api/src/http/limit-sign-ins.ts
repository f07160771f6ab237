import { authRoutes } from "@isego/contract";
import type { Services } from "@isego/services";
import { countSignInCall } from "@isego/services/auth";
import express, { type Request, type Router } from "express";
import ipaddr from "ipaddr.js";

// Some proxies write the caller's port after the address.
const WITH_PORT = /^(?:\[(.+)\]|([\d.]+)):\d+$/;

/** The caller's IPv4 address, or its IPv6 /64: one subscriber can use any address in that. */
export function networkOf({ ip = "" }: Request): string {
  const written = ip.replace(WITH_PORT, "$1$2");
  if (!ipaddr.isValid(written)) return "unknown";
  return ipaddr.process(written).toByteArray().slice(0, 8).join(".");
}

/** Counts each of the API's sign-in calls against the network that it came from. */
export function limitSignIns(services: Services): Router {
  const router = express.Router();
  for (const { method, path, access } of Object.values(authRoutes)) {
    if (access !== "anyone") continue;
    router[method](path, async (request, _response, next) => {
      await countSignInCall(services, networkOf(request));
      next();
    });
  }
  return router;
}
