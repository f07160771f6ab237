import "./global.css";
import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";
import type { Device } from "./device/device";
import { RuntimeProvider } from "./providers/runtime-provider";

const screens = require.context("./app");

/** The whole app. An entry point hands it the services of the device that it runs on. */
export function Root({ device }: { device: Device }): ReactNode {
  return (
    <RuntimeProvider device={device}>
      <ExpoRoot context={screens} />
    </RuntimeProvider>
  );
}
