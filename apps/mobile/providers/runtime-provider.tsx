import { QueryClientProvider } from "@tanstack/react-query";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createContext, useContext, useEffect, useState, type ReactNode } from "react";
import type { Device } from "../device/device";
import { launch } from "../runtime/launch";
import type { Runtime } from "../runtime/start-runtime";

// The root layout hides it, once there is something to show.
void preventAutoHideAsync();

const RuntimeContext = createContext<Runtime | null>(null);

export function RuntimeProvider({
  device,
  children,
}: {
  device: Device;
  children: ReactNode;
}): ReactNode {
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  useEffect(() => void launch(device, setRuntime), [device]);
  // Android can end the screens and keep the JavaScript, which then launches a second runtime.
  useEffect(() => runtime?.close, [runtime]);

  if (!runtime) return null;
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>{children}</QueryClientProvider>
    </RuntimeContext>
  );
}

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error("useRuntime needs a RuntimeProvider above it");
  return runtime;
}
