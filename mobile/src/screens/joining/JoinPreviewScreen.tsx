import { readInviteCode, spacedCode } from "@lullakin/contract";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { BackHeader } from "../../components/Headers";
import { IconTile } from "../../components/Icon";
import { Column } from "../../components/Layout";
import { Explainer, Spinner } from "../../components/Placeholders";
import { Screen } from "../../components/Screen";
import { Words } from "../../components/Words";
import { useLockedMs, usePreviewJoin } from "../../hooks/useJoin";
import { useAppNavigation, type ScreenProps } from "../../navigation/routes";
import { intendPath } from "../../stores/intendedPath";
import { currentSession } from "../../stores/session";
import { space } from "../../theme/scales";
import { JoinForm } from "./JoinForm";
import { JoinSetback, verdictOf } from "./JoinSetback";

/** Brings an unanswered invite back after a restart, or after a session that ended while it was open. */
function useKeptInvite(code: string | undefined): void {
  useEffect(() => {
    void intendPath(code ? `/join/${code}` : null);
    return () => {
      if (currentSession()) void intendPath(null);
    };
  }, [code]);
}

function InviteLookup({ linkedCode }: { linkedCode: string }): ReactNode {
  const { t } = useTranslation(["joining", "common"]);
  const navigation = useAppNavigation();
  const { code, problem } = readInviteCode(linkedCode);
  const { mutate: lookUp, data: preview, error } = usePreviewJoin();
  const lockedMs = useLockedMs();
  const verdict = verdictOf(error);
  useKeptInvite(verdict ? undefined : code);
  useEffect(() => {
    if (code) lookUp(code);
  }, [code, lookUp]);

  const header = <BackHeader title={t("enter.title")} />;
  const openCodeEntry = (): void => navigation.popTo("Join");
  if (problem) {
    const text = t("brokenLink", { problem: t(`problem.${problem}`) });
    return (
      <Screen header={header}>
        <Explainer icon="unlink-outline" tone="warning" title={t("brokenLinkTitle")} text={text}>
          <Button label={t("typeCode")} onPress={openCodeEntry} />
        </Explainer>
      </Screen>
    );
  }
  if (preview) return <JoinForm code={code} preview={preview} />;
  if (!error) {
    return (
      <Screen header={header}>
        <Spinner />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <Column gap="md" style={{ alignItems: "center", paddingVertical: space.xl }}>
        <IconTile name="mail-open-outline" large />
        <Words size="heading" role="heading" aria-level={2} centered>
          {t("preview.invite", { code: spacedCode(code) })}
        </Words>
      </Column>
      <JoinSetback fault={error} lockedMs={lockedMs} />
      {!verdict && <Button label={t("common:tryAgain")} disabled={lockedMs > 0} onPress={() => lookUp(code)} />}
      <Button kind="secondary" label={t("otherCode")} onPress={openCodeEntry} />
    </Screen>
  );
}

/** Where an invite link leads. It only looks; joining takes a press. */
export function JoinPreviewScreen({ route: { params } }: ScreenProps<"JoinPreview">): ReactNode {
  return <InviteLookup key={params.code} linkedCode={params.code} />;
}
