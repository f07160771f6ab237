import type { ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

// Room under the caret for the field's counter, and for the button that follows a last field.
const KEYBOARD_GAP = 120;
const END_GAP = 16;

/** The content of a screen that is not a list. It keeps the field in use above the keyboard. */
export function ScrollBody({ children }: { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_GAP}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
      tabIndex={0}
    >
      <View className="grow gap-3 px-4" style={{ paddingBottom: bottom + END_GAP }}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}
