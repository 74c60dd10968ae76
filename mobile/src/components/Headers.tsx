import { useNavigation } from "@react-navigation/native";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { TARGET, space } from "../theme/scales";
import { IconButton } from "./Button";
import { Column, Row } from "./Layout";
import { Words } from "./Words";

interface Props {
  title: string;
  /** A control at the far end. */
  accessory?: ReactNode;
}

/** Heads a screen that was opened from another. */
export function BackHeader({ title, accessory }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
  return (
    <Row gap="xs" style={styles.flush}>
      <IconButton label={t("back")} icon="chevron-back" onPress={() => navigation.goBack()} />
      <Words size="section" role="heading" centered numberOfLines={2} maxFontSizeMultiplier={1.5} style={styles.title}>
        {title}
      </Words>
      <View style={styles.accessory}>{accessory}</View>
    </Row>
  );
}

/** Heads the first screen of a tab. */
export function TabHeader({ title, eyebrow, accessory }: Props & { eyebrow: string }): ReactNode {
  return (
    <Row style={styles.tab}>
      <Column grow>
        <Words size="caption" color="soft" numberOfLines={1}>
          {eyebrow}
        </Words>
        <Words size="title" role="heading" maxFontSizeMultiplier={1.3}>
          {title}
        </Words>
      </Column>
      {accessory}
    </Row>
  );
}

const styles = StyleSheet.create({
  flush: { marginHorizontal: -space.md },
  title: { flex: 1 },
  accessory: { minWidth: TARGET },
  tab: { paddingTop: space.sm },
});
