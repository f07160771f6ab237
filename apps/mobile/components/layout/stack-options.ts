import { Platform } from "react-native";

/**
 * In a browser a covered screen is taken out of the layout, and its list forgets its place. Under
 * a transparent one it stays laid out, and `Screen` makes it invisible instead.
 */
export const stackOptions = {
  headerShown: false,
  presentation: Platform.OS === "web" ? "transparentModal" : "card",
} as const;
