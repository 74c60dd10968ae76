import type { Child } from "@lullakin/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { useRemovalEffect, useRemoveChild } from "../../hooks/useChildren";
import { ask, toast } from "../../stores/prompts";
import { space } from "../../theme/scales";

export function RemoveChildButton({ child, onRemoved }: { child: Child; onRemoved: () => void }): ReactNode {
  const { t } = useTranslation("children", { keyPrefix: "remove" });
  const effect = useRemovalEffect();
  const removal = useRemoveChild();
  const { name } = child;

  async function remove(): Promise<void> {
    const { cancelled, shared } = await effect.mutateAsync(child);
    const message = [
      cancelled > 0 && t("cancelled", { count: cancelled, name }),
      shared > 0 && t("shared", { count: shared, name }),
      t("history"),
    ]
      .filter(Boolean)
      .join("\n\n");
    const question = { title: t("title", { name }), message, confirmLabel: t("confirm"), cancelLabel: t("keep") };
    if (!(await ask({ ...question, destructive: true }))) return;
    await removal.mutateAsync(child.id);
    toast(t("done", { name }));
    onRemoved();
  }

  return (
    <Button
      kind="danger"
      icon="trash-outline"
      label={t("button")}
      busy={effect.isPending || removal.isPending}
      onPress={remove}
      style={{ marginTop: space.md }}
    />
  );
}
