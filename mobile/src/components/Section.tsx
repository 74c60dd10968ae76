import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { space } from "../theme/scales";
import { Column, Row } from "./Layout";
import { Touchable, type PressHandler } from "./Touchable";
import { Words } from "./Words";

interface Props {
  title: string;
  link?: { label: string; onPress: PressHandler };
  children: ReactNode;
}

export function Section({ title, link, children }: Props): ReactNode {
  return (
    <Column gap="md" style={styles.section}>
      <Row wrap style={styles.heading}>
        <Words size="section" role="heading" aria-level={2}>
          {title}
        </Words>
        {link && (
          <Touchable label={`${link.label}: ${title}`} onPress={link.onPress} style={styles.link}>
            <Words size="strong" color="brand">
              {link.label}
            </Words>
          </Touchable>
        )}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: space.sm },
  heading: { justifyContent: "space-between" },
  // Keeps its full target without making the heading taller.
  link: { marginVertical: -space.md, alignItems: "flex-end" },
});
