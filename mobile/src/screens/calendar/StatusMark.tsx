import { ASSIGNMENT_STATUSES, type AssignmentStatus } from "@lullakin/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Icon, type IconName } from "../../components/Icon";
import { Row } from "../../components/Layout";
import { Words } from "../../components/Words";
import { space } from "../../theme/scales";
import { STATUS_TONES } from "../assignments/statusTones";

export const MARK_SIZE = 12;

// A shape for each, for eyes that cannot tell the colours apart.
const SHAPES: Record<AssignmentStatus, IconName> = {
  open: "help-circle",
  taken: "ellipse",
  done: "checkmark-circle",
  cancelled: "close-circle",
  expired: "warning",
};

export function StatusMark({ status }: { status: AssignmentStatus }): ReactNode {
  return <Icon name={SHAPES[status]} size={MARK_SIZE} color={STATUS_TONES[status]} />;
}

export function StatusLegend(): ReactNode {
  const { t } = useTranslation("assignments");
  return (
    <Row wrap gap="sm" style={styles.legend}>
      {ASSIGNMENT_STATUSES.map((status) => (
        <Row key={status} gap="xs">
          <StatusMark status={status} />
          <Words size="caption" color="soft">
            {t(`status.${status}`)}
          </Words>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ legend: { justifyContent: "center", rowGap: 0, paddingVertical: space.sm } });
