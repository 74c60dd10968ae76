import { MINUTE_MS } from "@lullakin/contract";
import { useEffect } from "react";
import { useAction, type Action } from "../hooks/useAction";
import { useMe } from "../hooks/useMe";
import { appParts } from "../parts";
import { useConnection } from "../stores/connection";
import { useTier } from "../stores/tier";
import { subscribeToForeground } from "../utils/foreground";
import type { BillingService, Entitlement } from "./BillingService";
import { keepEntitlement, refreshEntitlement } from "./entitlement";

const LOOK_AGAIN_MS = 10 * MINUTE_MS;

export function useIsPro(): boolean {
  return useTier((tier) => tier.isPro);
}

/** Renews the cached entitlement once it is stale. A build without billing follows the profile's isPro instead. */
export function useEntitlementRefresh(): void {
  const { id, isPro } = useMe();
  useEffect(() => {
    const { billing } = appParts();
    if (!billing) return;
    const refresh = (): void => void refreshEntitlement(billing, { id, isPro });
    refresh();
    const timer = setInterval(refresh, LOOK_AGAIN_MS);
    const stopWatching = useConnection.subscribe(({ online }) => online && refresh());
    const unsubscribeForeground = subscribeToForeground(refresh);
    return () => {
      clearInterval(timer);
      stopWatching();
      unsubscribeForeground();
    };
  }, [id, isPro]);
}

export function usePurchase(billing: BillingService): Action<"buy" | "restore", Entitlement> {
  const me = useMe();
  return useAction(async (step: "buy" | "restore") => {
    const entitlement = await billing[step]();
    await keepEntitlement(me, entitlement);
    return entitlement;
  }, []);
}
