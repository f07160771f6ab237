import {
  OpenApiGeneratorV31,
  type RouteConfig,
  type ZodContentObject,
} from "@asteasolutions/zod-to-openapi";
import {
  id,
  idempotencyHeader,
  refusalBody,
  routes,
  successStatus,
  type Route,
} from "@isego/contract";
import { z } from "zod";
import manifest from "../../package.json" with { type: "json" };

const json = (schema: z.ZodType): ZodContentObject => ({ "application/json": { schema } });

function describe(operationId: string, route: Route): RouteConfig {
  return {
    operationId,
    method: route.method,
    path: route.path.replace(":id", "{id}"),
    summary: route.summary,
    description: `Access: ${route.access}.`,
    security: route.access === "anyone" ? [] : [{ session: [] }],
    request: {
      params: route.path.includes(":id") ? z.object({ id }) : undefined,
      query: route.query,
      headers: route.idempotent && z.object({ [idempotencyHeader]: z.string().optional() }),
      body: route.body && { content: json(route.body) },
    },
    responses: {
      [successStatus(route)]: {
        description: "Done",
        content: route.response && json(route.response),
      },
      default: { description: "Refused", content: json(refusalBody) },
    },
  };
}

/** The contract as an OpenAPI 3.1 document. */
export function describeApi(publicUrl: string): object {
  return new OpenApiGeneratorV31([
    {
      type: "component",
      componentType: "securitySchemes",
      name: "session",
      component: { type: "http", scheme: "bearer" },
    },
    ...Object.entries<Route>(routes).map(([name, route]) => ({
      type: "route" as const,
      route: describe(name, route),
    })),
  ]).generateDocument({
    openapi: "3.1.0",
    info: { title: "Isego", version: manifest.version },
    servers: [{ url: publicUrl }],
  });
}
