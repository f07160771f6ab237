import type { ReactNode } from "react";
import { View } from "react-native";
import { Notice } from "../ui/notice";

export function FieldError({ message }: { message: string | null | undefined }): ReactNode {
  if (!message) return null;
  return (
    <View role="alert" aria-live="polite" className="shrink">
      <Notice icon="error-outline" tone="danger" message={message} />
    </View>
  );
}
