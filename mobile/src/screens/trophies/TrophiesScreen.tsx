import { POINTS, type MyTrophy, type Progress } from "@lullakin/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "../../components/Badge";
import { Card } from "../../components/Card";
import { BackHeader } from "../../components/Headers";
import { ListRow } from "../../components/ListRow";
import { Loaded } from "../../components/Placeholders";
import { Screen } from "../../components/Screen";
import { Section } from "../../components/Section";
import { Words } from "../../components/Words";
import { useActiveGroup } from "../../hooks/useGroups";
import { useProgress } from "../../hooks/useProgress";
import { space } from "../../theme/scales";
import { LevelCard } from "./LevelCard";
import { TrophyRow } from "./TrophyRow";

const WAYS_TO_EARN = [
  { metric: "assignmentsDone", points: POINTS.sitting },
  { metric: "logsAdded", points: POINTS.careLog },
  { metric: "postsMade", points: POINTS.post },
] as const;

function Cabinet({ progress: { trophies, counts } }: { progress: Progress }): ReactNode {
  const { t } = useTranslation("trophies");
  const earned = trophies.filter(({ earnedAt }) => earnedAt);
  const locked = trophies.filter(({ earnedAt }) => !earnedAt);

  function shelf(held: MyTrophy[]): ReactNode {
    return (
      <Card style={{ gap: space.lg }}>
        {held.map((trophy) => (
          <TrophyRow key={trophy.code} trophy={trophy} done={counts[trophy.metric]} />
        ))}
      </Card>
    );
  }

  return (
    <>
      <Section title={t("earned")}>
        {earned.length > 0 ? shelf(earned) : <Words color="soft">{t("noneYet")}</Words>}
      </Section>
      {locked.length > 0 && <Section title={t("locked")}>{shelf(locked)}</Section>}
    </>
  );
}

function WaysToEarn(): ReactNode {
  const { t } = useTranslation("trophies");
  const { careLogCap, postCap } = POINTS;
  return (
    <Section title={t("earning.title")}>
      <Card>
        {WAYS_TO_EARN.map(({ metric, points }) => (
          <ListRow
            key={metric}
            title={t(`goals.${metric}`, { count: 1 })}
            detail={t(`earning.${metric}`, { careLogCap, postCap })}
            trailing={<Badge tone="brand" label={t("earning.gain", { points })} />}
          />
        ))}
      </Card>
    </Section>
  );
}

export function TrophiesScreen(): ReactNode {
  const { t } = useTranslation("trophies");
  const group = useActiveGroup();
  const read = useProgress(group.id);
  return (
    <Screen header={<BackHeader title={t("title")} />}>
      <Loaded read={read}>
        {(progress) => (
          <>
            <LevelCard progress={progress} groupName={group.name} />
            <Cabinet progress={progress} />
            <WaysToEarn />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
