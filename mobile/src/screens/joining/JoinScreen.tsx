import { INVITE_CODE_LENGTH, readInviteCode } from "@lullakin/contract";
import { getStringAsync } from "expo-clipboard";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, ButtonRow } from "../../components/Button";
import { BackHeader } from "../../components/Headers";
import { Notice } from "../../components/Notice";
import { Screen } from "../../components/Screen";
import { Words } from "../../components/Words";
import { useLockedMs, usePreviewJoin } from "../../hooks/useJoin";
import { useAppNavigation } from "../../navigation/routes";
import { ask } from "../../stores/prompts";
import { CodeBoxes } from "./CodeBoxes";
import { JoinSetback, verdictOf } from "./JoinSetback";

export function JoinScreen(): ReactNode {
  const { t } = useTranslation(["joining", "common"]);
  const navigation = useAppNavigation();
  const preview = usePreviewJoin();
  const lockedMs = useLockedMs();
  const [text, setText] = useState("");
  const [finished, setFinished] = useState(false);
  const { code, problem } = readInviteCode(text);
  // A code that is still being typed is short, which is no mistake yet.
  const shownProblem = finished || problem === "lookalike" || problem === "alphabet" ? problem : undefined;
  const verdict = verdictOf(preview.error);

  function receive(next: string, pasted: boolean = next.length - text.length > INVITE_CODE_LENGTH): void {
    preview.reset();
    setFinished(pasted);
    setText((pasted && readInviteCode(next).code) || next);
  }

  async function paste(): Promise<void> {
    const copied = await getStringAsync().catch(() => "");
    if (copied.trim()) receive(copied, true);
    else await ask({ title: t("enter.paste"), message: t("enter.nothingToPaste") });
  }

  function submit(): void {
    setFinished(true);
    if (!code || lockedMs > 0 || preview.isPending) return;
    preview.mutate(code, { onSuccess: () => navigation.navigate("JoinPreview", { code }) });
  }

  return (
    <Screen header={<BackHeader title={t("enter.title")} />}>
      <Words size="heading" role="heading" aria-level={2}>
        {t("enter.heading")}
      </Words>
      <Words color="soft">{t("enter.lead")}</Words>
      <CodeBoxes
        text={text}
        invalid={Boolean(shownProblem ?? verdict?.startsWith("CODE_"))}
        onChange={receive}
        onSubmit={submit}
      />
      {shownProblem && <Notice tone="danger" text={`${t(`problem.${shownProblem}`)}.`} />}
      <JoinSetback fault={preview.error} lockedMs={lockedMs} />
      {verdict !== "ALREADY_MEMBER" && (
        <Button label={t("common:continue")} busy={preview.isPending} disabled={lockedMs > 0} onPress={submit} />
      )}
      <ButtonRow>
        <Button kind="secondary" icon="clipboard-outline" label={t("enter.paste")} onPress={paste} />
        <Button
          kind="secondary"
          icon="scan-outline"
          label={t("enter.scan")}
          disabled={lockedMs > 0}
          onPress={() => navigation.navigate("Scan")}
        />
      </ButtonRow>
    </Screen>
  );
}
