import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useOverlays } from "../../stores/overlay-store";
import { Icon } from "../ui/icon";
import { Text } from "../ui/text";

const BASE_MS = 2500;
const MS_PER_CHARACTER = 45;
// Over the top bar, where it hides no input and the keyboard can't cover it.
const TOP_GAP = 10;

export function ToastHost(): ReactNode {
  const toast = useOverlays((state) => state.toast);
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => useOverlays.setState({ toast: null }),
      BASE_MS + toast.message.length * MS_PER_CHARACTER,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const failed = toast.tone === "error";
  return (
    <View
      className="pointer-events-none absolute inset-x-0 items-center px-4"
      style={{ top: top + TOP_GAP }}
    >
      <View
        role="alert"
        className="max-w-full flex-row items-center gap-2 rounded-sheet bg-ink px-4 py-3"
      >
        <Icon name={failed ? "error-outline" : "check-circle"} size={20} tone="canvas" />
        <Text variant="smallStrong" tone="canvas" className="shrink">
          {toast.message}
        </Text>
      </View>
    </View>
  );
}
