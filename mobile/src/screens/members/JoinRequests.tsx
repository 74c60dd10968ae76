import type { Member, Role } from "@lullakin/contract";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RequestFailure } from "../../api/failure";
import { Button } from "../../components/Button";
import { Section } from "../../components/Section";
import { Sheet } from "../../components/Sheet";
import { Words } from "../../components/Words";
import { useApproveRequest, useDeclineRequest } from "../../hooks/useMembers";
import { ask, toast } from "../../stores/prompts";
import { RequestCard } from "./RequestCard";

/** Who is waiting, for a guardian. A question outlasts its card, so whoever answers second is told what happened. */
export function JoinRequests({ members }: { members: Member[] }): ReactNode {
  const { t } = useTranslation(["members", "common"]);
  const approval = useApproveRequest();
  const decline = useDeclineRequest();
  const [declining, setDeclining] = useState<Member | null>(null);
  // Oldest first, so that a new request never slides under a finger on its way to Approve.
  const requests = members
    .filter(({ status }) => status === "pending")
    .sort((one, other) => one.requestedAt.localeCompare(other.requestedAt));

  async function report(answer: Promise<unknown>, success: string): Promise<void> {
    try {
      await answer;
      toast(success);
    } catch (fault) {
      if (!(fault instanceof RequestFailure && fault.status === 409)) throw fault;
      await ask({ title: t("request.settledTitle"), message: `${fault.message}.` });
    }
  }

  async function approve({ id, displayName: name }: Member, role: Role): Promise<void> {
    if (role === "guardian") {
      const warning = { title: t("role.guardian.title", { name }), message: t("role.guardian.message") };
      if (!(await ask({ ...warning, confirmLabel: t("approve.button") }))) return;
    }
    await report(approval.mutateAsync({ id, role }), t("approve.done", { name }));
  }

  function turnDown({ id, displayName: name }: Member, block: boolean): Promise<void> {
    setDeclining(null);
    return report(decline.mutateAsync({ id, block }), block ? t("decline.blockDone", { name }) : t("decline.done"));
  }

  return (
    <>
      {requests.length > 0 && (
        <Section title={t("asking")}>
          {requests.map((request) => (
            <RequestCard
              key={request.id}
              request={request}
              approving={approval.isPending && approval.variables.id === request.id}
              declining={decline.isPending && decline.variables.id === request.id}
              onApprove={(role) => approve(request, role)}
              onDecline={() => setDeclining(request)}
            />
          ))}
          <Words size="caption" color="soft">
            {t("request.verified")}
          </Words>
        </Section>
      )}
      {declining && (
        <Sheet title={t("decline.title", { name: declining.displayName })} onClose={() => setDeclining(null)}>
          <Words color="soft">{t("decline.message")}</Words>
          <Button kind="danger" label={t("decline.button")} onPress={() => turnDown(declining, false)} />
          <Words color="soft">{t("decline.blockMessage")}</Words>
          <Button
            kind="danger"
            icon="ban-outline"
            label={t("decline.block")}
            onPress={() => turnDown(declining, true)}
          />
          <Button kind="secondary" label={t("common:cancel")} onPress={() => setDeclining(null)} />
        </Sheet>
      )}
    </>
  );
}
