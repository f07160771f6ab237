import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMe } from "../../hooks/account/use-me";
import { useEntitlement } from "../../hooks/billing/use-purchases";
import { formatDate } from "../../lib/format";
import { FeatureRow } from "../ui/feature-row";

export function SubscriptionStatus(): ReactNode {
  const { t } = useTranslation();
  const { tier, citizenSource, citizenUntil } = useMe();
  const entitlement = useEntitlement().data;

  function describe(): string {
    if (citizenSource === "none") return t("subscription.free");
    // Beside a lifetime purchase, what renews is an older yearly one.
    if (citizenUntil === null)
      return t(entitlement?.willRenew ? "upgrade.stopRenewal" : "subscription.lifetime");
    const date = formatDate(citizenUntil, "date");
    if (!entitlement) return t("subscription.paidUntil", { date });
    return t(entitlement.willRenew ? "subscription.renews" : "subscription.ends", { date });
  }

  return (
    <FeatureRow
      icon={tier === "citizen" ? "verified" : "person-outline"}
      title={t(`tier.${tier}`)}
      hint={describe()}
    />
  );
}
