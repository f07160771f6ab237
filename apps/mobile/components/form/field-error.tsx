import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";
import { Notice } from "../ui/notice";

export function FieldError({ message }: { message: string | null | undefined }): ReactNode {
  // iOS has no live regions.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View role="alert" className="shrink">
      <Notice icon="error-outline" tone="danger" message={message} />
    </View>
  );
}
