import type { FakeApi, FakeMember } from "@isego/dev/stand-ins/fake-api/fake-api";
import { expect, jest } from "@jest/globals";
import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import type { ReactElement } from "react";
import { DeviceEventEmitter } from "react-native";
import { phoneDevice } from "../device/phone-device";
import { storeBilling } from "../device/store-billing";
import { Root } from "../root";
import { writeSession } from "../runtime/session";
import { phone } from "./phone";

export const apiUrl = "https://isego.example.org";

// An answer draws a screen, which makes the next call. No chain of these is longer.
const ROUNDS = 8;

type Drawn = string | null | Drawn[] | { type: string; children: Drawn };

/** Text outside a `Text`: a browser shows it, and a phone doesn't. */
function strayText(drawn: Drawn): string[] {
  if (typeof drawn === "string") return [drawn];
  if (Array.isArray(drawn)) return drawn.flatMap(strayText);
  return drawn && drawn.type !== "Text" ? strayText(drawn.children) : [];
}

/** Lets this much of the fake time pass, and the app do all that it would meanwhile. */
export async function settle(ms = 400) {
  for (let round = 0; round < ROUNDS; round++) {
    await act(() => jest.advanceTimersByTimeAsync(ms / ROUNDS));
    expect(strayText(screen.toJSON())).toEqual([]);
  }
}

export async function start(app: ReactElement) {
  render(app);
  await settle();
}

/** A cold start, by a link if there is a `path`. */
export async function openApp(api: FakeApi, member: FakeMember | null, path?: string) {
  if (member) await writeSession(phoneDevice.vault, { token: member.token, memberId: member.id });
  phone.link = path ? `isego:/${path}` : null;
  const device = { ...phoneDevice, billing: storeBilling, apiUrl, httpAdapter: api.adapter };
  await start(<Root device={device} />);
}

export async function setConnected(api: FakeApi, isConnected: boolean) {
  api.reachable = isConnected;
  const [hear] = jest.mocked(NetInfo.addEventListener).mock.lastCall ?? [];
  act(() => hear?.({ isConnected, isInternetReachable: isConnected } as NetInfoState));
  await settle();
}

export async function moveTo(state: "active" | "background") {
  act(() => DeviceEventEmitter.emit("appState", state));
  await settle();
}

export async function tap(name: string | RegExp, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

export async function type(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

export const expectShown = (text: string | RegExp) => expect(screen.getByText(text)).toBeVisible();
export const expectGone = (text: string | RegExp) =>
  expect(screen.queryByText(text)).not.toBeOnTheScreen();
