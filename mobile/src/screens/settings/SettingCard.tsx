import type { ReactNode } from "react";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { Column, Row } from "../../components/Layout";
import { ListRow } from "../../components/ListRow";
import type { PressHandler } from "../../components/Touchable";
import { useIsCompact } from "../../hooks/useIsCompact";

interface Props {
  leading: ReactNode;
  title: string;
  detail: string;
  spokenLabel?: string;
  onPress: PressHandler;
}

/** A setting that opens a screen of its own. */
export function SettingCard({ leading, spokenLabel, onPress, ...row }: Props): ReactNode {
  const isCompact = useIsCompact();
  return (
    <Card press={{ label: spokenLabel ?? `${row.title}. ${row.detail}`, onPress }}>
      <Row>
        <Column grow>
          <ListRow {...row} leading={!isCompact && leading} />
        </Column>
        <Icon name="chevron-forward" />
      </Row>
    </Card>
  );
}
