import { afterEach, beforeEach, expect, jest } from "@jest/globals";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager } from "@tanstack/react-query";
import { format } from "node:util";
import { getWarnings } from "react-native-css-interop/test";
import "../../global.css";
import { useOverlays } from "../../stores/overlay-store";
import { resetPhone } from "../phone";

jest.useFakeTimers({ now: new Date("2027-03-01T12:00:00Z") });

// NativeWind's warnings come through `log`.
const printed: string[] = [];
for (const level of ["log", "warn", "error"] as const) {
  jest.spyOn(console, level).mockImplementation((...parts) => printed.push(format(...parts)));
}

beforeEach(async () => {
  jest.clearAllTimers();
  jest.clearAllMocks();
  resetPhone();
  onlineManager.setOnline(true);
  useOverlays.setState(useOverlays.getInitialState());
  await AsyncStorage.clear();
});

afterEach(() => {
  expect(printed.splice(0)).toEqual([]);
  // Class names that were drawn, and mean nothing on a phone.
  expect([...getWarnings()]).toEqual([]);
});
