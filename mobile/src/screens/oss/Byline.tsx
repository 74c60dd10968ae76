import type { Person } from "@lullakin/contract";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Avatar } from "../../components/Avatar";
import { Row } from "../../components/Layout";
import { Words } from "../../components/Words";

export const BYLINE_AVATAR = 32;

export function Byline({ author, when }: { author: Person; when: string }): ReactNode {
  return (
    <Row>
      <Avatar person={author} size={BYLINE_AVATAR} />
      <Row grow wrap gap="xs" style={styles.apart}>
        <Words size="strong">{author.displayName}</Words>
        <Words size="caption" color="soft">
          {when}
        </Words>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  apart: { justifyContent: "space-between" },
});
