import type { Assignment, AssignmentView } from "@lullakin/contract";
import { CommonActions } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Loaded, Spinner } from "../../components/Placeholders";
import { Section } from "../../components/Section";
import { Words } from "../../components/Words";
import { useActiveGroup } from "../../hooks/useGroups";
import { useAppNavigation } from "../../navigation/routes";
import { AssignmentCard } from "../assignments/AssignmentCard";
import { FirstSteps } from "./FirstSteps";
import { NothingPlanned } from "./NothingPlanned";
import { usePlans } from "./usePlans";

const SHOWN_PER_SECTION = 3;

interface Link {
  label: string;
  onPress: () => void;
}

interface PreviewProps {
  title: string;
  link: Link;
  assignments: Assignment[];
  /** Without it, an empty section is left out. */
  whenEmpty?: string;
}

function Preview({ title, link, assignments, whenEmpty }: PreviewProps): ReactNode {
  if (assignments.length === 0 && !whenEmpty) return null;
  return (
    <Section title={title} link={link}>
      {assignments.slice(0, SHOWN_PER_SECTION).map((assignment) => (
        <AssignmentCard key={assignment.id} assignment={assignment} />
      ))}
      {assignments.length === 0 && <Words color="soft">{whenEmpty}</Words>}
    </Section>
  );
}

export function Plans(): ReactNode {
  const { t } = useTranslation(["home", "common", "assignments"]);
  const navigation = useAppNavigation();
  const { isGuardian } = useActiveGroup();
  const { openRead, open, upcoming, ended, isSettled } = usePlans();

  if (open.length + upcoming.length + ended.length === 0) {
    return isSettled ? <Loaded read={openRead}>{() => <NothingPlanned />}</Loaded> : <Spinner />;
  }

  function seeAll(view: AssignmentView): Link {
    const action = CommonActions.navigate("AssignmentsTab", { screen: "Top", params: { view }, pop: true });
    return { label: t("common:seeAll"), onPress: () => navigation.dispatch(action) };
  }
  const calendar = { label: t("assignments:calendar"), onPress: () => navigation.navigate("Calendar") };

  return (
    <>
      {isGuardian && <FirstSteps hasPosted />}
      {!isGuardian && <Preview title={t("upcoming.title")} link={seeAll("mine")} assignments={upcoming} />}
      <Loaded read={openRead}>
        {() => <Preview title={t("open.title")} link={seeAll("open")} assignments={open} whenEmpty={t("open.none")} />}
      </Loaded>
      {isGuardian && (
        <Preview title={t("upcoming.title")} link={calendar} assignments={upcoming} whenEmpty={t("upcoming.none")} />
      )}
      <Preview title={t("ended.title")} link={seeAll("mine")} assignments={ended} />
    </>
  );
}
