import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { explainFailure, wasUnreachable } from "../api/failure";
import { useAnnouncement } from "../hooks/useAnnouncement";
import type { Tone } from "../theme/palettes";
import { corner, space } from "../theme/scales";
import { useLook } from "../theme/useLook";
import { Icon, type IconName } from "./Icon";
import { Touchable, type PressHandler } from "./Touchable";
import { Words } from "./Words";

interface Props {
  tone: Tone;
  icon?: IconName;
  /** A bold opening phrase. */
  lead?: string;
  text: string;
  /** Makes the whole notice a button that ends in this word. */
  action?: { label: string; onPress: PressHandler };
}

export function Notice({ tone, icon = "alert-circle-outline", lead, text, action }: Props): ReactNode {
  const { colors } = useLook();
  const spokenText = [lead, text, action?.label].filter(Boolean).join(" ");
  useAnnouncement(action ? undefined : spokenText);
  const style = [styles.notice, { backgroundColor: colors[`${tone}Tint`] }];
  const content = (
    <>
      <Icon name={icon} color={tone} />
      <Words color={tone} style={styles.text}>
        {lead ? <Words size="strong" color={tone}>{`${lead} `}</Words> : null}
        {text}
        {action && <Words size="strong" color={tone}>{` ${action.label}`}</Words>}
      </Words>
    </>
  );
  if (!action)
    return (
      <View accessible role="alert" style={style}>
        {content}
      </View>
    );
  return (
    <Touchable label={spokenText} onPress={action.onPress} style={style}>
      {content}
    </Touchable>
  );
}

/** Why a save failed; nothing while there is no failure. */
export function FailureNotice({ fault }: { fault: unknown }): ReactNode {
  if (!fault) return null;
  return (
    <Notice
      tone="danger"
      icon={wasUnreachable(fault) ? "cloud-offline-outline" : undefined}
      text={explainFailure(fault)}
    />
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: "row", alignItems: "center", gap: space.md, padding: space.md, borderRadius: corner.md },
  text: { flex: 1 },
});
