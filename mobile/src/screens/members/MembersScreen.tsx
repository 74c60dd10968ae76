import type { Member, NotificationKind } from "@lullakin/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { BackHeader } from "../../components/Headers";
import { Loaded } from "../../components/Placeholders";
import { Screen } from "../../components/Screen";
import { Section } from "../../components/Section";
import { Words } from "../../components/Words";
import { useActiveGroup } from "../../hooks/useGroups";
import { useMarkSeen } from "../../hooks/useMarkSeen";
import { useMembers } from "../../hooks/useMembers";
import { useAppNavigation } from "../../navigation/routes";
import { ApprovalSwitch } from "../joining/ApprovalSwitch";
import { BlockedRow } from "./BlockedRow";
import { JoinRequests } from "./JoinRequests";
import { MemberRow } from "./MemberRow";

const SHOWN_HERE: NotificationKind[] = ["joinRequested", "memberJoined", "madeGuardian", "madeBabysitter"];

function MemberSections({ members }: { members: Member[] }): ReactNode {
  const { t } = useTranslation("members");
  const navigation = useAppNavigation();
  const { id: groupId, isGuardian } = useActiveGroup();
  useMarkSeen({ groupId, kinds: SHOWN_HERE });
  const active = members.filter(({ status }) => status === "active");
  const blocked = members.filter((member) => member.blocked);

  return (
    <>
      {isGuardian && <JoinRequests members={members} />}
      <Section title={t("inGroup")}>
        <Card>
          {active.map((member) => (
            <MemberRow key={member.id} member={member} among={active} />
          ))}
          {active.length === 1 && <Words color="soft">{t("alone")}</Words>}
        </Card>
      </Section>
      {isGuardian && (
        <Button
          kind="secondary"
          icon="person-add-outline"
          label={t("invite")}
          onPress={() => navigation.navigate("Invite")}
        />
      )}
      {isGuardian && <ApprovalSwitch />}
      {isGuardian && blocked.length > 0 && (
        <Section title={t("blocked.title")}>
          <Card>
            {blocked.map((person) => (
              <BlockedRow key={person.id} person={person} />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}

export function MembersScreen(): ReactNode {
  const { t } = useTranslation("members");
  const read = useMembers(useActiveGroup().id);
  return (
    <Screen header={<BackHeader title={t("title")} />}>
      <Loaded read={read}>{(members) => <MemberSections members={members} />}</Loaded>
    </Screen>
  );
}
