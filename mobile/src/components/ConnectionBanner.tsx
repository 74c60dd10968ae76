import { useQueryClient } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { probeServer } from "../api/http";
import { useNow } from "../hooks/useNow";
import { agoLabel } from "../utils/time";
import { Notice } from "./Notice";

/** Shown by Screen while the server cannot be reached. */
export function ConnectionBanner(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const reads = useQueryClient().getQueryCache().getAll();
  const savedAt = Math.max(0, ...reads.map(({ state }) => state.dataUpdatedAt));
  return (
    <Notice
      tone="warning"
      icon="cloud-offline-outline"
      lead={t("connection.offline")}
      text={savedAt > 0 ? t("connection.savedAt", { when: agoLabel(savedAt, now) }) : ""}
      action={{ label: t("connection.retry"), onPress: probeServer }}
    />
  );
}
