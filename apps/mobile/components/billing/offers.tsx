import type { Product } from "@isego/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { StoreProduct } from "../../device/billing";
import { useMe } from "../../hooks/account/use-me";
import { useBuy, useManageSubscription, useProducts } from "../../hooks/billing/use-purchases";
import { useOnline } from "../../hooks/use-online";
import { showToast } from "../../stores/overlay-store";
import { NotLoaded } from "../layout/not-loaded";
import { askToConfirm } from "../overlay/confirm";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { Notice } from "../ui/notice";
import { Spinner } from "../ui/spinner";
import { Text } from "../ui/text";

function Offer({
  product,
  busy,
  disabled,
  onBuy,
}: {
  product: StoreProduct;
  busy: boolean;
  disabled: boolean;
  onBuy(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { id, price } = product;
  return (
    <Card>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text role="heading" variant="leadStrong">
          {t(`upgrade.${id}.name`)}
        </Text>
        <Text variant="heading">{t(`upgrade.${id}.price`, { price })}</Text>
      </View>
      <Text variant="caption" tone="ink-soft">
        {t(`upgrade.${id}.terms`)}
      </Text>
      <Button
        compact
        look={id === "yearly" ? "primary" : "quiet"}
        label={t(`upgrade.${id}.buy`)}
        busy={busy}
        disabled={disabled}
        onPress={onBuy}
      />
    </Card>
  );
}

/** What the member can still buy, at the store's prices. */
export function Offers(): ReactNode {
  const { t } = useTranslation();
  const { citizenSource } = useMe();
  const online = useOnline();
  const products = useProducts();
  const buy = useBuy();
  const manage = useManageSubscription();

  async function purchase(product: Product): Promise<void> {
    const outcome = await buy.mutateAsync(product).catch(() => "cancelled" as const);
    if (outcome === "cancelled") return;
    showToast(t(`upgrade.outcome.${outcome}`));
    // The stores don't end a subscription when its owner buys something else.
    if (outcome === "granted" && citizenSource === "yearly") {
      askToConfirm({
        title: t("upgrade.stopRenewalTitle"),
        hint: t("upgrade.stopRenewal"),
        action: t("subscription.manage"),
        onConfirm: manage.mutate,
      });
    }
  }

  if (citizenSource === "lifetime") return null;
  if (products.isPending && online)
    return (
      <View className="py-12">
        <Spinner />
      </View>
    );
  if (!products.data) return <NotLoaded query={products} />;
  return (
    <>
      {products.data
        .filter(({ id }) => id !== citizenSource)
        .map((product) => (
          <Offer
            key={product.id}
            product={product}
            busy={buy.isPending && buy.variables === product.id}
            disabled={buy.isPending && buy.variables !== product.id}
            onBuy={() => void purchase(product.id)}
          />
        ))}
      {citizenSource === "yearly" && (
        <Notice icon="info-outline" tone="caution" message={t("upgrade.stopRenewal")} />
      )}
    </>
  );
}
