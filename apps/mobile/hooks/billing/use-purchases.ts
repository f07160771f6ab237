import type { Entitlement, Product } from "@isego/contract";
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import type { StoreProduct } from "../../device/billing";
import { requireOnline } from "../../lib/connection";
import {
  buy,
  loadProducts,
  restorePurchases,
  watchPurchases,
  type BuyOutcome,
  type Checkout,
} from "../../lib/purchases";
import { useRuntime } from "../../providers/runtime-provider";
import { entities } from "../../runtime/entities";
import { keys } from "../../runtime/keys";
import { refresh } from "../../runtime/refresh";
import type { Runtime } from "../../runtime/start-runtime";
import { showToast } from "../../stores/overlay-store";
import { useMe } from "../account/use-me";
import { useOnline } from "../use-online";

const checkoutOf = ({ api, device }: Runtime): Checkout => ({ api, billing: device.billing });

/** Resolves once the app knows the member's tier. Their badge elsewhere follows. */
function refreshTier({ queryClient, memberId }: Runtime): Promise<void> {
  refresh(queryClient, keys.entitlement, keys.posts(), entities.profile.key(memberId ?? ""));
  return queryClient.invalidateQueries({ queryKey: keys.me });
}

export function useEntitlement(): UseQueryResult<Entitlement> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: keys.entitlement,
    queryFn: () => api.getEntitlement(),
    staleTime: 0,
  });
}

export function useProducts(): UseQueryResult<StoreProduct[]> {
  const { device } = useRuntime();
  return useQuery({ queryKey: keys.products, queryFn: () => loadProducts(device.billing) });
}

function useStoreCall<Result, Input = void>(
  call: (checkout: Checkout, input: Input) => Promise<Result>,
): UseMutationResult<Result, Error, Input> {
  const runtime = useRuntime();
  return useMutation({
    async mutationFn(input) {
      requireOnline();
      return call(checkoutOf(runtime), input);
    },
    onSuccess: () => refreshTier(runtime),
  });
}

export const useBuy = (): UseMutationResult<BuyOutcome, Error, Product> => useStoreCall(buy);

export function useRestore(): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  return useStoreCall(async (checkout) => {
    if (await restorePurchases(checkout)) showToast(t("upgrade.restored"));
    else showToast(t("upgrade.nothingToRestore"), "error");
  });
}

export const useManageSubscription = (): UseMutationResult<void, Error, void> =>
  useStoreCall(({ billing }) => billing.openManagement());

/** Sends purchases that the server has missed: at the start, after the oath and on reconnecting. */
export function usePurchaseDelivery(): void {
  const runtime = useRuntime();
  const { id, oathRequired } = useMe();
  const online = useOnline();
  useEffect(
    () => watchPurchases(checkoutOf(runtime), id, () => void refreshTier(runtime)),
    [runtime, id, oathRequired, online],
  );
}
