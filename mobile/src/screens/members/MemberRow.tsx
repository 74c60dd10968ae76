import { isLastGuardian, type Member } from "@lullakin/contract";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Avatar } from "../../components/Avatar";
import { Badge } from "../../components/Badge";
import { Button } from "../../components/Button";
import { ListRow } from "../../components/ListRow";
import { Sheet } from "../../components/Sheet";
import { useActiveGroup } from "../../hooks/useGroups";
import { useIsCompact } from "../../hooks/useIsCompact";
import { useChangeRole, useRemoveMember } from "../../hooks/useMembers";
import { ask, toast } from "../../stores/prompts";
import { shortDateLabel } from "../../utils/time";
import { lastGuardianAdvice } from "./lastGuardian";
import { ROLE_TONES, RoleBadge } from "./RoleBadge";
import { VerifiedEmail } from "./VerifiedEmail";

const NO_BREAK_SPACE = "\u00a0";

interface Props {
  member: Member;
  /** The group's active members. */
  among: Member[];
}

/** One member. For a guardian it opens what can be done about them. */
export function MemberRow({ member, among }: Props): ReactNode {
  const { t } = useTranslation(["members", "common"]);
  const group = useActiveGroup();
  const roleChange = useChangeRole();
  const removal = useRemoveMember();
  const isCompact = useIsCompact();
  const [open, setOpen] = useState(false);
  const { id, displayName: name, role } = member;
  const isMe = id === group.membership.id;
  const otherRole = role === "guardian" ? "babysitter" : "guardian";
  const change = isMe ? "own" : otherRole;
  const saving = roleChange.isPending || removal.isPending;

  async function switchRole(): Promise<void> {
    setOpen(false);
    const question = isLastGuardian(among, member.userId)
      ? lastGuardianAdvice(group.name, among)
      : {
          title: t(`role.${change}.title`, { name }),
          message: t(`role.${change}.message`),
          confirmLabel: t(`role.${change}.button`),
        };
    if (!(await ask(question))) return;
    await roleChange.mutateAsync({ id, role: otherRole });
    toast(t(`role.${change}.done`, { name }));
  }

  async function remove(): Promise<void> {
    setOpen(false);
    const warning = { title: t("remove.title", { name }), message: t("remove.message") };
    if (!(await ask({ ...warning, confirmLabel: t("remove.confirm"), destructive: true }))) return;
    await removal.mutateAsync(id);
    toast(t("remove.done", { name }));
  }

  const avatar = <Avatar person={member} tone={ROLE_TONES[role]} />;
  const title = isMe ? t("you", { name }) : name;
  const joined = t(`joined.${member.joinedBy ?? "code"}`, {
    name: member.approvedBy?.displayName ?? "",
    date: shortDateLabel(member.joinedAt ?? member.requestedAt).replaceAll(" ", NO_BREAK_SPACE),
  });
  return (
    <>
      <ListRow
        leading={!isCompact && avatar}
        title={title}
        detail={joined}
        trailing={saving ? <Badge label={t("saving")} tone="soft" /> : <RoleBadge role={role} />}
        spokenLabel={t("spokenRow", { name: title, role: t(`common:roles.${role}`), joined })}
        onPress={group.isGuardian ? () => setOpen(true) : undefined}
      />
      {open && group.isGuardian && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <ListRow leading={avatar} title={t(`common:roles.${role}`)} detail={joined} />
          <VerifiedEmail email={member.email} />
          <Button
            kind="secondary"
            icon="swap-horizontal"
            label={t(`role.${change}.button`)}
            disabled={saving}
            onPress={switchRole}
          />
          {!isMe && (
            <Button
              kind="danger"
              icon="person-remove-outline"
              label={t("remove.button")}
              disabled={saving}
              onPress={remove}
            />
          )}
          <Button kind="quiet" label={t("common:close")} onPress={() => setOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
