import { clsx } from "clsx";
import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useGuard } from "../../hooks/account/use-guard";
import { useBadges } from "../../hooks/notifications/use-badges";
import { goTo } from "../../lib/navigation";
import { paths } from "../../lib/paths";
import { CountBadge } from "../ui/count-badge";
import { Icon } from "../ui/icon";
import { Press } from "../ui/press";
import { Text } from "../ui/text";

const tabs = [
  { route: "index", name: "feed", icon: "home" },
  { route: "discover", name: "discover", icon: "explore" },
  { route: "spaces", name: "spaces", icon: "groups" },
  { route: "jury", name: "jury", icon: "gavel" },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { summons } = useBadges();
  const guard = useGuard();

  function open(route: string): void {
    // The list of a tab that is already open hears this, and goes to its top.
    navigation.emit({
      type: "tabPress",
      target: state.routes.find(({ name }) => name === route)?.key,
      canPreventDefault: true,
    });
    if (state.routes[state.index]?.name !== route) navigation.navigate(route);
  }

  return (
    <View className="border-t border-raised bg-card" style={{ paddingBottom: insets.bottom }}>
      <View className="w-full max-w-column flex-row self-center pe-4 ps-1">
        <View role="tablist" className="flex-1 flex-row">
          {tabs.map(({ route, name, icon }) => {
            const selected = state.routes[state.index]?.name === route;
            const tone = selected ? "accent-ink" : "ink-faint";
            const badge = name === "jury" ? summons : 0;
            return (
              <Press
                key={route}
                role="tab"
                aria-selected={selected}
                aria-label={
                  badge > 0 ? t("jury.tabWithSummons", { count: badge }) : t(`tabs.${name}`)
                }
                onPress={() => open(route)}
                className="min-h-16 flex-1 items-center justify-center gap-0.5 py-1.5"
              >
                <View
                  className={clsx(
                    "h-8 w-14 items-center justify-center rounded-full",
                    selected ? "bg-wash" : "bg-card",
                  )}
                >
                  <Icon name={icon} size={24} tone={tone} />
                  <CountBadge count={badge} />
                </View>
                <Text
                  variant="tiny"
                  tone={tone}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  maxFontSizeMultiplier={1.3}
                >
                  {t(`tabs.${name}`)}
                </Text>
              </Press>
            );
          })}
        </View>
        <Press
          aria-label={t("composer.title")}
          onPress={() => guard("goodStanding", () => goTo(paths.compose()))}
          className="-mt-2 ms-2 size-14 items-center justify-center rounded-full bg-accent"
        >
          <Icon name="edit" size={26} tone="accent-contrast" />
        </Press>
      </View>
    </View>
  );
}
