import { NavigationContext, NavigationRouteContext } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { use, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, useWindowDimensions } from "react-native";
import { probeServer } from "../api/http";
import { useNow } from "../hooks/useNow";
import { useUnsentItems } from "../hooks/useOutbox";
import { i18n } from "../i18n";
import { needsAttention, type OutboxItem } from "../offline/outbox/items";
import { useConnection } from "../stores/connection";
import { space } from "../theme/scales";
import { agoLabel } from "../utils/time";
import { Notice } from "./Notice";

/** "1 entry", "2 messages" or "3 items". */
function countLabel(items: OutboxItem[]): string {
  const [kind, another] = new Set(items.map((item) => item.kind));
  return i18n.t(`offline:counted.${kind && !another ? kind : "mixed"}`, { count: items.length });
}

interface OfflineProps {
  waiting: OutboxItem[];
  review: { label: string; onPress: () => void } | undefined;
}

function OfflineNotice({ waiting, review }: OfflineProps): ReactNode {
  const { t } = useTranslation(["common", "offline"]);
  const now = useNow();
  const reads = useQueryClient().getQueryCache().getAll();
  const savedAt = Math.max(0, ...reads.map(({ state }) => state.dataUpdatedAt));
  const sentences = [
    waiting.length > 0 && t("offline:banner.waiting", { items: countLabel(waiting) }),
    savedAt > 0 && t("connection.savedAt", { when: agoLabel(savedAt, now) }),
  ];
  return (
    <Notice
      tone="warning"
      icon="cloud-offline-outline"
      lead={t("connection.offline")}
      text={sentences.filter(Boolean).join(" ")}
      action={waiting.length > 0 && review ? review : { label: t("connection.retry"), onPress: probeServer }}
    />
  );
}

/** Heads every screen: says when the server cannot be reached, and leads to whatever could not be sent. */
export function ConnectionBanner(): ReactNode {
  const { t } = useTranslation("offline");
  const online = useConnection((state) => state.online);
  const { height } = useWindowDimensions();
  const unsent = useUnsentItems();
  const failed = unsent.filter((item) => (online ? needsAttention(item) : item.status === "refused"));
  // Onboarding has no navigator, and the list of unsent items needs no way to itself.
  const navigation = use(NavigationContext);
  const onTheList = use(NavigationRouteContext)?.name === "Unsent";
  const review =
    navigation && !onTheList ? { label: t("banner.review"), onPress: () => navigation.navigate("Unsent") } : undefined;

  if (online && !(failed.length > 0 && review)) return null;
  return (
    // Capped, so that large text and a keyboard still leave room for the screen's own content.
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={{ maxHeight: height / 4 }}
      contentContainerStyle={{ gap: space.sm }}
    >
      {!online && <OfflineNotice waiting={unsent.filter((item) => !failed.includes(item))} review={review} />}
      {failed.length > 0 && review && (
        <Notice tone="danger" text={t("banner.failed", { items: countLabel(failed) })} action={review} />
      )}
    </ScrollView>
  );
}
