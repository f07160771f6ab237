import { useNavigation } from "expo-router";
import { useEffect, useEffectEvent } from "react";

/** Runs each time that this screen comes to the front again. */
export function useOnReturn(work: () => void): void {
  const navigation = useNavigation();
  const onFocus = useEffectEvent(work);
  useEffect(() => navigation.addListener("focus", () => onFocus()), [navigation]);
}
