import { palette, type ColourToken } from "@isego/contract/palette";
import { DefaultTheme, ThemeProvider as NavigationTheme } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { vars } from "nativewind";
import { createContext, useContext, useMemo, type ReactNode } from "react";
import { useColorScheme, View } from "react-native";

type Scheme = keyof typeof palette;

const SchemeContext = createContext<Scheme>("dark");

/** Follows the system's light or dark, for class names, icons and the navigator alike. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const scheme = useColorScheme() === "light" ? "light" : "dark";
  const { navigation, variables } = useMemo(() => {
    const { canvas, card, ink, line, accent } = palette[scheme];
    const colors = {
      background: canvas,
      card,
      text: ink,
      border: line,
      primary: accent,
      notification: accent,
    };
    return {
      navigation: { ...DefaultTheme, dark: scheme === "dark", colors },
      variables: vars(palette[scheme]),
    };
  }, [scheme]);

  return (
    <SchemeContext value={scheme}>
      <NavigationTheme value={navigation}>
        <StatusBar style={scheme === "dark" ? "light" : "dark"} />
        <View style={variables} className="flex-1">
          {children}
        </View>
      </NavigationTheme>
    </SchemeContext>
  );
}

export function useScheme(): Scheme {
  return useContext(SchemeContext);
}

/** For props that take a colour and no class name. */
export function useColours(): Record<ColourToken, string> {
  return palette[useScheme()];
}
