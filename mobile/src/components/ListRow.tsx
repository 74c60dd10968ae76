import type { ReactNode } from "react";
import { Platform, Pressable, StyleSheet, Switch, useWindowDimensions } from "react-native";
import { TARGET } from "../theme/scales";
import { useLook } from "../theme/useLook";
import { Icon } from "./Icon";
import { Column, Row } from "./Layout";
import { Touchable, type PressHandler } from "./Touchable";
import { Words } from "./Words";

const MIN_TEXT_WIDTH = 110;

interface Props {
  title: string;
  detail?: string;
  leading?: ReactNode;
  /** Drops under the text when there is no room beside it. */
  trailing?: ReactNode;
  onPress?: PressHandler;
  spokenLabel?: string;
}

export function ListRow({ title, detail, leading, trailing, onPress, spokenLabel }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  const content = (
    <Row>
      {leading}
      <Row grow wrap gap="xs">
        <Column style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <Words size="strong">{title}</Words>
          {detail ? (
            <Words size="caption" color="soft">
              {detail}
            </Words>
          ) : null}
        </Column>
        {trailing}
      </Row>
      {onPress && <Icon name="chevron-forward" />}
    </Row>
  );
  if (!onPress) return content;
  return (
    <Touchable label={spokenLabel ?? (detail ? `${title}. ${detail}` : title)} onPress={onPress}>
      {content}
    </Touchable>
  );
}

interface ToggleProps extends Pick<Props, "title" | "detail"> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function ToggleRow({ title, detail, value, onChange }: ToggleProps): ReactNode {
  const { colors } = useLook();
  // react-native-web paints the thumb of a switch that is on from a prop of its own.
  const thumb = { thumbColor: "#FFFFFF", activeThumbColor: "#FFFFFF" };
  return (
    <Row style={styles.toggle}>
      <Pressable accessible={false} tabIndex={-1} onPress={() => onChange(!value)} style={styles.toggleText}>
        <ListRow title={title} detail={detail} />
      </Pressable>
      <Switch
        // The native Switch ignores aria-label.
        accessibilityLabel={title}
        value={value}
        onValueChange={onChange}
        trackColor={{ true: colors.brand, false: colors.outline }}
        style={styles.switch}
        {...thumb}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flexGrow: 1, flexShrink: 1 },
  toggle: { minHeight: TARGET },
  toggleText: { flex: 1, alignSelf: "stretch", justifyContent: "center" },
  switch: Platform.select({ web: { height: 26 }, default: { alignSelf: "center" } }),
});
