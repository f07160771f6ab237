import { useRef, type ReactNode } from "react";
import { ScrollView } from "react-native";

const END_SLACK = 32;

/** Scrolls its content, and tells once the end has been in view. What fits the screen counts. */
export function ReadToEnd({ onEnd, children }: { onEnd(): void; children: ReactNode }): ReactNode {
  const sizes = useRef({ offset: 0, view: 0, content: Infinity });

  function measure(changes: Partial<typeof sizes.current>): void {
    const { offset, view, content } = Object.assign(sizes.current, changes);
    // A screen that lies under another measures as empty.
    if (view > 0 && content > 0 && offset + view >= content - END_SLACK) onEnd();
  }

  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onLayout={({ nativeEvent }) => measure({ view: nativeEvent.layout.height })}
      onContentSizeChange={(_width, content) => measure({ content })}
      onScroll={({ nativeEvent }) => measure({ offset: nativeEvent.contentOffset.y })}
      contentContainerClassName="gap-3 px-4 pb-4"
    >
      {children}
    </ScrollView>
  );
}
