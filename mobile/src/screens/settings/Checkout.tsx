import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { BillingService } from "../../billing/BillingService";
import { useIsPro, usePurchase } from "../../billing/useEntitlement";
import { Button } from "../../components/Button";
import { FailureNotice, Notice } from "../../components/Notice";

/** Buy and Restore, with the outcome of the last try. */
export function Checkout({ billing }: { billing: BillingService }): ReactNode {
  const { t } = useTranslation("settings");
  const isPro = useIsPro();
  const { mutate, variables: step, isPending, data, error } = usePurchase(billing);
  const restored = step === "restore" ? data?.isPro : undefined;
  return (
    <>
      <FailureNotice fault={error} />
      {restored === true && <Notice tone="good" icon="checkmark-circle-outline" text={t("pro.restored")} />}
      {restored === false && <Notice tone="warning" text={t("pro.nothingToRestore")} />}
      {!isPro && (
        <Button
          label={t("pro.buy")}
          busy={isPending && step === "buy"}
          disabled={isPending}
          onPress={() => mutate("buy")}
        />
      )}
      <Button
        kind="quiet"
        label={t("pro.restore")}
        busy={isPending && step === "restore"}
        disabled={isPending}
        onPress={() => mutate("restore")}
      />
    </>
  );
}
