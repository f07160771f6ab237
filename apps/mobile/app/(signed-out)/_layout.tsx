import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { stackOptions } from "../../components/layout/covering";

export const unstable_settings = { anchor: "welcome" };

export default function SignedOutLayout(): ReactNode {
  return <Stack screenOptions={{ ...stackOptions, animation: "slide_from_bottom" }} />;
}
