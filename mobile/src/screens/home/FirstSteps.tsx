import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "../../components/Card";
import { IconTile } from "../../components/Icon";
import { ListRow } from "../../components/ListRow";
import { Section } from "../../components/Section";
import { useChildren } from "../../hooks/useChildren";
import { useActiveGroup } from "../../hooks/useGroups";
import { useMembers } from "../../hooks/useMembers";
import { useAppNavigation } from "../../navigation/routes";

const STEPS = [
  { name: "child", icon: "happy-outline", screen: "ChildForm" },
  { name: "invite", icon: "person-add-outline", screen: "Invite" },
  { name: "post", icon: "add-circle-outline", screen: "AssignmentForm" },
] as const;

/** Leads a new guardian on, and goes once every step is done. */
export function FirstSteps({ hasPosted }: { hasPosted: boolean }): ReactNode {
  const { t } = useTranslation("home");
  const navigation = useAppNavigation();
  const { id } = useActiveGroup();
  const children = useChildren(id).data;
  const members = useMembers(id).data?.filter(({ status }) => status === "active");
  if (!children || !members) return null;

  const done = { child: children.length > 0, invite: members.length > 1, post: hasPosted };
  if (STEPS.every(({ name }) => done[name])) return null;
  return (
    <Section title={t("steps.title")}>
      <Card>
        {STEPS.map(({ name, icon, screen }) => (
          <ListRow
            key={name}
            leading={done[name] ? <IconTile name="checkmark" tone="good" /> : <IconTile name={icon} />}
            title={t(`steps.${name}.title`)}
            detail={t(done[name] ? "steps.done" : `steps.${name}.detail`)}
            onPress={done[name] ? undefined : () => navigation.navigate(screen)}
          />
        ))}
      </Card>
    </Section>
  );
}
