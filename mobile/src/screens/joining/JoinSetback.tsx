import { HOUR_MS } from "@lullakin/contract";
import { Duration } from "luxon";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RequestFailure, refusedWith, wasUnreachable } from "../../api/failure";
import { Button } from "../../components/Button";
import { FailureNotice, Notice } from "../../components/Notice";
import { Words } from "../../components/Words";
import { openGroup } from "../../navigation/routes";
import { durationLabel } from "../../utils/time";

const VERDICTS = ["CODE_NOT_FOUND", "CODE_EXPIRED", "ALREADY_MEMBER", "JOIN_BLOCKED"] as const;
const WARN_AT_TRIES_LEFT = 2;

/** The server's answer about the code itself, which sending it again would not change. */
export function verdictOf(fault: unknown): (typeof VERDICTS)[number] | undefined {
  return VERDICTS.find((verdict) => refusedWith(fault, verdict));
}

function Cause({ fault }: { fault: unknown }): ReactNode {
  const { t } = useTranslation("joining");
  const verdict = verdictOf(fault);
  if (wasUnreachable(fault)) return <Notice tone="danger" icon="cloud-offline-outline" text={t("offline")} />;
  if (!verdict || !(fault instanceof RequestFailure))
    return refusedWith(fault, "JOIN_LOCKED") ? null : <FailureNotice fault={fault} />;

  const { triesLeft, groupId } = fault.details;
  const warning = triesLeft && triesLeft <= WARN_AT_TRIES_LEFT ? ` ${t("triesLeft", { count: triesLeft })}` : "";
  const words = { lead: `${fault.message}.`, text: t(`advice.${verdict}`) + warning };
  if (!groupId) return <Notice tone="danger" {...words} />;
  return (
    <>
      <Notice tone="good" icon="checkmark-circle-outline" {...words} />
      <Button label={t("openGroup")} onPress={() => openGroup(groupId)} />
    </>
  );
}

/** Why a code did not get the person in, and what to do about it. */
export function JoinSetback({ fault, lockedMs }: { fault: unknown; lockedMs: number }): ReactNode {
  const { t } = useTranslation("joining");
  // "20:41:57" would read as a time of day.
  const time = lockedMs < HOUR_MS ? Duration.fromMillis(lockedMs).toFormat("m:ss") : durationLabel(lockedMs);
  return (
    <>
      <Cause fault={fault} />
      {lockedMs > 0 && (
        <>
          <Notice tone="warning" icon="hourglass-outline" text={t("locked")} />
          {/* Outside the notice, or a screen reader would announce every second. */}
          <Words size="section" role="timer" centered style={{ fontVariant: ["tabular-nums"] }}>
            {t("countdown", { time })}
          </Words>
        </>
      )}
    </>
  );
}
