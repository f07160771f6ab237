import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { Gates } from "../components/layout/gates";
import { ToastHost } from "../components/overlay/toast-host";
import { useRuntime } from "../providers/runtime-provider";
import { ThemeProvider } from "../providers/theme-provider";

export { CrashScreen as ErrorBoundary } from "../components/layout/crash-screen";

export default function RootLayout(): ReactNode {
  const { memberId } = useRuntime();
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <KeyboardProvider>
        <ThemeProvider>
          {/* Each account starts from fresh screens. */}
          <Gates key={memberId} />

          <ToastHost />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
