// The real sheet moves only once it has been measured. This one opens and closes at once.
import type { BottomSheetProps } from "@gorhom/bottom-sheet";
import { useImperativeHandle, type ComponentType, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";

export { ScrollView as BottomSheetScrollView, View as BottomSheetBackdrop } from "react-native";

export const BottomSheetTextInput = (props: TextInputProps) => <TextInput {...props} />;

export default function BottomSheet({
  ref,
  onClose,
  children,
  ...props
}: BottomSheetProps & { ref: Ref<object> }) {
  useImperativeHandle(ref, () => ({ forceClose: onClose }));
  const parts = [props.backdropComponent, props.backgroundComponent, props.handleComponent];
  return (
    <View testID="sheet">
      {(parts as ComponentType[]).map((Part, index) => (
        <Part key={index} />
      ))}
      {children}
    </View>
  );
}
