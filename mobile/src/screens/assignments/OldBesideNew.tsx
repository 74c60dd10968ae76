import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Column, Row } from "../../components/Layout";
import { Words } from "../../components/Words";
import { corner, space } from "../../theme/scales";
import { useLook } from "../../theme/useLook";

interface Version {
  label: string;
  text: string;
}

function Side({ label, text, tone }: Version & { tone: "soft" | "brand" }): ReactNode {
  const { colors } = useLook();
  return (
    <Column accessible style={[styles.side, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Words size="label" color={tone}>
        {label}
      </Words>
      <Words size={tone === "brand" ? "strong" : "body"}>{text}</Words>
    </Column>
  );
}

export function OldBesideNew({ before, after }: { before: Version; after: Version }): ReactNode {
  return (
    <Row wrap gap="sm" style={styles.pair}>
      <Side {...before} tone="soft" />
      <Side {...after} tone="brand" />
    </Row>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: "stretch" },
  // Sized by content, so that a long note or a large font scale stacks the two sides.
  side: { flexGrow: 1, minWidth: "45%", maxWidth: "100%", padding: space.md, borderRadius: corner.md },
});
