import type { Post } from "@lullakin/contract";
import { useEffect, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Column } from "../../components/Layout";
import { Section } from "../../components/Section";
import { Words } from "../../components/Words";
import { useComments } from "../../hooks/useComments";
import { useNow } from "../../hooks/useNow";
import { space } from "../../theme/scales";
import { agoLabel } from "../../utils/time";
import { BYLINE_AVATAR, Byline } from "./Byline";
import { WholePostCard } from "./PostCard";
import { SectionWait } from "./SectionWait";

interface Props {
  post: Post;
  /** My last comment from this screen, which is scrolled into view once it is listed. */
  sentId: string | undefined;
}

/** A post with its comments under it, oldest first. */
export function Discussion({ post, sentId }: Props): ReactNode {
  const { t } = useTranslation("oss");
  const read = useComments(post);
  const now = useNow();
  const comments = [...(read.data ?? [])].reverse();

  const scroller = useRef<ScrollView>(null);
  const listedSentId = comments.find(({ id }) => id === sentId)?.id;
  useEffect(() => {
    if (listedSentId) scroller.current?.scrollToEnd();
  }, [listedSentId]);

  return (
    <ScrollView ref={scroller} tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <WholePostCard post={post} />
      <Section title={t("comments.title")}>
        <SectionWait read={read} failure={t("comments.failed")} />
        {read.data?.length === 0 && <Words color="soft">{t("comments.empty")}</Words>}
        {read.hasNextPage && (
          <Button
            kind="secondary"
            label={t("comments.earlier")}
            busy={read.isFetchingNextPage}
            onPress={() => read.fetchNextPage()}
          />
        )}
        {comments.length > 0 && (
          <Card>
            {comments.map(({ id, author, createdAt, body }) => (
              <Column key={id}>
                <Byline author={author} when={agoLabel(createdAt, now)} />
                <Words selectable style={styles.comment}>
                  {body}
                </Words>
              </Column>
            ))}
          </Card>
        )}
      </Section>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md, padding: space.lg, paddingTop: space.xs },
  comment: { paddingLeft: BYLINE_AVATAR + space.md },
});
