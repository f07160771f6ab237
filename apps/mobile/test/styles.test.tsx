import { palette } from "@isego/contract/palette";
import { expect, it, jest } from "@jest/globals";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import type { ReactElement } from "react";
import { TextInput, useColorScheme, View } from "react-native";
import { native } from "react-native-css-interop/test";
import { Press } from "../components/ui/press";
import { Text } from "../components/ui/text";
import { ThemeProvider } from "../providers/theme-provider";

function draw(part: ReactElement) {
  render(part, { wrapper: ThemeProvider });
  return () => screen.getByTestId("part");
}

it.each(["light", "dark"] as const)("gives text its font and its %s colour", (scheme) => {
  jest.mocked(useColorScheme).mockReturnValue(scheme);
  const text = draw(<Text testID="part" variant="smallStrong" tone="danger" />);
  expect(text()).toHaveStyle({
    color: palette[scheme].danger,
    fontFamily: "NunitoSans_700Bold",
    fontSize: 14,
    lineHeight: 20,
  });
});

it.each([
  ["size-11", { width: 44, height: 44 }],
  ["ms-auto", { marginStart: "auto" }],
  ["-me-3", { marginEnd: -12 }],
  ["pe-4", { paddingEnd: 16 }],
  ["end-0", { insetInlineEnd: 0 }],
  ["pointer-events-none", { pointerEvents: "none" }],
])("resolves %s", (className, style) => {
  expect(draw(<View testID="part" className={className} />)().props.style).toEqual(style);
});

it("marks a field while it has the focus", () => {
  const field = draw(<TextInput testID="part" className="border-line focus:border-accent" />);
  fireEvent(field(), "focus");
  expect(field()).toHaveStyle({ borderColor: palette.dark.accent });
});

it.each([
  [false, [{ scaleX: 0.98 }, { scaleY: 0.98 }]],
  [true, undefined],
])("dims a press, and with Reduce Motion %s gives it the transform %j", (reduced, transform) => {
  const button = draw(<Press testID="part" />);
  act(() => native.isReduceMotionEnabled.set(reduced));
  fireEvent(button(), "pressIn");
  expect(button().props.style.opacity).toBeCloseTo(0.7);
  expect(button().props.style.transform).toEqual(transform);
});
