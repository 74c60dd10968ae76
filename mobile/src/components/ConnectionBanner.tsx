import { DAY_MS, HOUR_MS, MINUTE_MS } from "@lullakin/contract";
import { NavigationContext, NavigationRouteContext } from "@react-navigation/native";
import { use, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { probeServer } from "../api/http";
import { useCacheTimestamp } from "../hooks/useCacheTimestamp";
import { useNow } from "../hooks/useNow";
import { useUnsentItems } from "../hooks/useOutbox";
import { i18n } from "../i18n";
import { needsAttention, type OutboxItem } from "../offline/outbox/items";
import { useConnection } from "../stores/connection";
import { BannerRow, type BannerAction } from "./BannerRow";

/** "1 entry", "2 messages" or "3 items". */
function formatItemCount(items: OutboxItem[]): string {
  const [kind, secondKind] = new Set(items.map((item) => item.kind));
  return i18n.t(`offline:counted.${kind && !secondKind ? kind : "mixed"}`, { count: items.length });
}

function formatCacheAge(ageMs: number): string {
  if (ageMs < MINUTE_MS) return i18n.t("offline:cacheAge.justNow");
  if (ageMs < HOUR_MS) return i18n.t("offline:cacheAge.minutes", { count: Math.floor(ageMs / MINUTE_MS) });
  if (ageMs < DAY_MS) return i18n.t("offline:cacheAge.hours", { count: Math.floor(ageMs / HOUR_MS) });
  return i18n.t("offline:cacheAge.days", { count: Math.floor(ageMs / DAY_MS) });
}

interface OfflineRowProps {
  pendingItems: OutboxItem[];
  reviewAction: BannerAction | undefined;
}

function OfflineRow({ pendingItems, reviewAction }: OfflineRowProps): ReactNode {
  const { t } = useTranslation("offline");
  const now = useNow();
  const cacheTimestamp = useCacheTimestamp();
  const hasPendingItems = pendingItems.length > 0;
  const sentences = [
    hasPendingItems && t("banner.waiting", { items: formatItemCount(pendingItems) }),
    cacheTimestamp !== null && formatCacheAge(now - cacheTimestamp),
  ];
  const retryAction: BannerAction = { label: t("retry"), icon: "refresh", onPress: probeServer };
  return (
    <BannerRow
      tone="warning"
      icon="cloud-offline-outline"
      title={t("banner.offline")}
      detail={sentences.filter(Boolean).join(" ")}
      action={hasPendingItems && reviewAction ? reviewAction : retryAction}
    />
  );
}

/** Shown on every screen while the server is unreachable or an outbox item has failed. */
export function ConnectionBanner(): ReactNode {
  const { t } = useTranslation("offline");
  const online = useConnection((state) => state.online);
  const unsentItems = useUnsentItems();
  const failedItems = unsentItems.filter((item) => (online ? needsAttention(item) : item.status === "refused"));
  const pendingItems = unsentItems.filter((item) => !failedItems.includes(item));
  // Undefined during onboarding, which has no navigator.
  const navigation = use(NavigationContext);
  const isUnsentScreen = use(NavigationRouteContext)?.name === "Unsent";
  const reviewAction: BannerAction | undefined =
    navigation && !isUnsentScreen
      ? { label: t("banner.review"), icon: "chevron-forward", onPress: () => navigation.navigate("Unsent") }
      : undefined;

  return (
    <>
      {!online && <OfflineRow pendingItems={pendingItems} reviewAction={reviewAction} />}
      {failedItems.length > 0 && reviewAction && (
        <BannerRow
          tone="danger"
          icon="alert-circle-outline"
          title={t("banner.failed", { items: formatItemCount(failedItems) })}
          action={reviewAction}
        />
      )}
    </>
  );
}
