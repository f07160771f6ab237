import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  type BottomSheetScrollViewMethods,
} from "@gorhom/bottom-sheet";
import { clsx } from "clsx";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Keyboard, Platform, Pressable, View } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { closeSheet, useOverlays } from "../../stores/overlay-store";

const DOUBLE_TAP_TIMEOUT_MS = 300;

/** True just after mount, when a tap is likely the second half of the one that opened the sheet. */
function useIsOpening(): boolean {
  const [isOpening, setIsOpening] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsOpening(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  return isOpening;
}

// The library's own backdrop, ground and handle carry English labels and a slider's role.

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  const { t } = useTranslation();
  const isOpening = useIsOpening();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      pressBehavior="none"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <Pressable
        role="button"
        aria-label={t("common.close")}
        onPress={isOpening ? undefined : closeSheet}
        className="flex-1"
      />
    </BottomSheetBackdrop>
  );
}

function Ground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={style} className="pointer-events-none rounded-t-sheet bg-card" />;
}

function Handle(): ReactNode {
  return <View className="my-2.5 h-1 w-10 self-center rounded-full bg-line" />;
}

const TOP_GAP = 12;
const BOTTOM_GAP = 16;

function OpenSheet({
  id,
  closing,
  children,
}: {
  id: number;
  closing: boolean;
  children: ReactNode;
}): ReactNode {
  const sheet = useRef<BottomSheet>(null);
  const scroll = useRef<BottomSheetScrollViewMethods>(null);
  const { top, bottom } = useSafeAreaInsets();
  const isOpening = useIsOpening();

  useEffect(() => {
    Keyboard.dismiss();
    if (closing) return sheet.current?.forceClose();
    if (Platform.OS !== "android") return;
    const backButton = BackHandler.addEventListener("hardwareBackPress", () => {
      closeSheet();
      return true;
    });
    return () => backButton.remove();
  }, [closing]);

  return (
    <BottomSheet
      ref={sheet}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enablePanDownToClose
      keyboardBlurBehavior="restore"
      topInset={top + TOP_GAP}
      backdropComponent={Backdrop}
      backgroundComponent={Ground}
      handleComponent={Handle}
      onClose={() =>
        useOverlays.setState((state) => (state.sheet?.id === id ? { sheet: null } : state))
      }
    >
      <BottomSheetScrollView
        ref={scroll}
        keyboardShouldPersistTaps="handled"
        // The keyboard shortens a tall sheet without scrolling it. Field and button are at its end.
        onLayout={() =>
          KeyboardController.isVisible() && scroll.current?.scrollToEnd({ animated: false })
        }
      >
        <View
          aria-hidden={closing}
          onAccessibilityEscape={closeSheet}
          className={clsx(
            "w-full max-w-column gap-3 self-center px-5",
            (isOpening || closing) && "pointer-events-none",
          )}
          style={{ paddingBottom: bottom + BOTTOM_GAP }}
        >
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

/** Draws the open sheet over `children`, and hides them from a screen reader meanwhile. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const sheet = useOverlays((state) => state.sheet);
  return (
    <>
      <View
        // Or a phone would move every screen to a new parent each time that `aria-hidden` changes.
        collapsable={false}
        aria-hidden={sheet !== null && !sheet.closing}
        className="flex-1 bg-canvas"
      >
        {children}
      </View>
      {sheet && (
        <OpenSheet key={sheet.id} id={sheet.id} closing={sheet.closing}>
          {sheet.content}
        </OpenSheet>
      )}
    </>
  );
}
