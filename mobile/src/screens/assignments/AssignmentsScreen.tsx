import {
  ASSIGNMENT_VIEWS,
  assignmentFilterSchema,
  type AssignmentFilter,
  type AssignmentView,
} from "@lullakin/contract";
import { CommonActions, useRoute } from "@react-navigation/native";
import type { ReactNode } from "react";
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
  // The filter lives in the route params, so that Home can link to a view and a reload keeps it.
  const { view = "open", childId } = assignmentFilterSchema.safeParse(useRoute().params).data ?? {};
  const children = useChildren(group.id).data ?? [];
  const canFilter = children.length > 1;
  const child = children.find(({ id }) => canFilter && id === childId);
  const read = useAssignmentList(group.id, { view, childId: child?.id });

  function updateFilter(filter: AssignmentFilter): void {
    navigation.dispatch(CommonActions.setParams(filter));
  }

  const calendarButton = group.isGuardian && (
    <IconButton label={t("calendar")} icon="calendar-outline" onPress={() => navigation.navigate("Calendar")} />
  );
  const filters = (
    <>
      <Segments
        options={ASSIGNMENT_VIEWS.map((value) => ({ value, label: t(`list.views.${value}`) }))}
        value={view}
        onChange={(chosen) => updateFilter({ view: chosen })}
      />
      {canFilter && (
        <Row wrap gap="sm" role="radiogroup" aria-label={t("list.filter")}>
          <Chip label={t("list.allChildren")} chosen={!child} onPress={() => updateFilter({ childId: undefined })} />
          {children.map(({ id, name }) => (
            <Chip key={id} label={name} chosen={id === child?.id} onPress={() => updateFilter({ childId: id })} />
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
