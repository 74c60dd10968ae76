import type { MyTrophy, TrophyCode } from "@lullakin/contract";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { Column, Row } from "../../components/Layout";
import { loadLater } from "../../components/loadLater";
import { Words } from "../../components/Words";
import { useChosenGroup } from "../../hooks/useGroups";
import { useNewTrophy } from "../../hooks/useProgress";
import { TARGET, space } from "../../theme/scales";
import { useLook } from "../../theme/useLook";
import { TROPHY_ICONS } from "./trophyIcons";

const MOMENT_MS = 4000;

const Flourish = loadLater<{ children: ReactNode }>(
  async () => (await import("../motion")).Flourish,
  ({ children }) => children,
);

function Celebration({ trophy, onOver }: { trophy: MyTrophy; onOver: (code: TrophyCode) => void }): ReactNode {
  const { t } = useTranslation("trophies");
  const { colors } = useLook();
  const { code, title } = trophy;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(t("announcement", { title }));
    const timer = setTimeout(() => onOver(code), MOMENT_MS);
    return () => clearTimeout(timer);
  }, [code, title, onOver, t]);

  return (
    <Card style={[styles.card, { borderColor: colors.warning, backgroundColor: colors.warningTint }]}>
      <Row gap="lg">
        <Flourish>
          <Icon name={TROPHY_ICONS[code]} size={40} color="warning" />
        </Flourish>
        <Column grow>
          <Words size="label" color="warning">
            {t("newTrophy")}
          </Words>
          <Words size="section">{title}</Words>
        </Column>
      </Row>
    </Card>
  );
}

function NewTrophies({ groupId }: { groupId: string }): ReactNode {
  const { trophy, markSeen } = useNewTrophy(groupId);
  return trophy && <Celebration key={trophy.code} trophy={trophy} onOver={markSeen} />;
}

/** Shows each new trophy of the open group for a few seconds, over any screen. Presses pass through it. */
export function TrophyMoment(): ReactNode {
  const group = useChosenGroup();
  const { top } = useSafeAreaInsets();
  return (
    // Under the header, which leaves room for a toast above it.
    <View role="log" style={[styles.place, { top: top + TARGET + space.lg }]}>
      {group?.membership.status === "active" && <NewTrophies key={group.id} groupId={group.id} />}
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: "absolute", left: space.lg, right: space.lg, pointerEvents: "none" },
  card: { boxShadow: "0 8px 24px rgba(23, 21, 43, 0.25)" },
});
