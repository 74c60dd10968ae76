import { ASSIGNMENT_VIEWS, assignmentFilterSchema, type AssignmentView } from "@lullakin/contract";
import { CommonActions, useRoute } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../../components/Button";
import { Chip, Segments } from "../../components/Choices";
import { TabHeader } from "../../components/Headers";
import type { IconName } from "../../components/Icon";
import { Row } from "../../components/Layout";
import { PagedList } from "../../components/PagedList";
import { Explainer } from "../../components/Placeholders";
import { Screen } from "../../components/Screen";
import { useAssignmentList } from "../../hooks/useAssignments";
import { useChildren } from "../../hooks/useChildren";
import { useActiveGroup } from "../../hooks/useGroups";
import { useAppNavigation } from "../../navigation/routes";
import { AssignmentCard } from "./AssignmentCard";
import { usePostButton } from "./usePostButton";

const EMPTY_ICONS: Record<AssignmentView, IconName> = {
  open: "calendar-clear-outline",
  mine: "hand-left-outline",
  past: "time-outline",
};

export function AssignmentsScreen(): ReactNode {
  const { t } = useTranslation("assignments");
  const navigation = useAppNavigation();
  const group = useActiveGroup();
  const postButton = usePostButton();
  // The view is part of the address, so that Home can link to one and a reload keeps it.
  const view = assignmentFilterSchema.safeParse(useRoute().params).data?.view ?? "open";
  const children = useChildren(group.id).data ?? [];
  const [childId, setChildId] = useState<string>();
  const canFilter = children.length > 1;
  const child = children.find(({ id }) => canFilter && id === childId);
  const read = useAssignmentList(group.id, { view, childId: child?.id });

  const calendarButton = group.isGuardian && (
    <IconButton label={t("calendar")} icon="calendar-outline" onPress={() => navigation.navigate("Calendar")} />
  );
  const filters = (
    <>
      <Segments
        options={ASSIGNMENT_VIEWS.map((value) => ({ value, label: t(`list.views.${value}`) }))}
        value={view}
        onChange={(chosen) => navigation.dispatch(CommonActions.setParams({ view: chosen }))}
      />
      {canFilter && (
        <Row wrap gap="sm" role="radiogroup" aria-label={t("list.filter")}>
          <Chip label={t("list.allChildren")} chosen={!child} onPress={() => setChildId(undefined)} />
          {children.map(({ id, name }) => (
            <Chip key={id} label={name} chosen={id === child?.id} onPress={() => setChildId(id)} />
          ))}
        </Row>
      )}
    </>
  );
  const empty = (
    <Explainer
      icon={EMPTY_ICONS[view]}
      title={t(`list.empty.${view}.title`)}
      text={child ? t("list.emptyForChild", { name: child.name }) : t(`list.empty.${view}.text`)}
    />
  );

  return (
    <Screen
      scroll={false}
      header={<TabHeader title={t("list.title")} eyebrow={group.name} accessory={calendarButton} />}
      add={postButton}
    >
      <PagedList
        read={read}
        header={filters}
        empty={empty}
        draw={(assignment) => <AssignmentCard assignment={assignment} />}
      />
    </Screen>
  );
}
