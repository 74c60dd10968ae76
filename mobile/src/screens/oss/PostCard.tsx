import type { Post } from "@lullakin/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card } from "../../components/Card";
import { Row } from "../../components/Layout";
import { Touchable } from "../../components/Touchable";
import { Words } from "../../components/Words";
import { useLikes } from "../../hooks/useLikes";
import { useNow } from "../../hooks/useNow";
import { useAppNavigation } from "../../navigation/routes";
import { space } from "../../theme/scales";
import { agoLabel, momentLabel } from "../../utils/time";
import { Byline } from "./Byline";
import { CountButton, DeletePostButton, LikeButton } from "./PostButtons";
import { PostPhoto } from "./PostPhoto";

const LINES = { glance: 3, feed: 10 };

/** A post in a list, which opens it. */
export function PostCard({ post, shape }: { post: Post; shape: keyof typeof LINES }): ReactNode {
  const { t } = useTranslation("oss");
  const navigation = useAppNavigation();
  const when = agoLabel(post.createdAt, useNow());
  const content = [post.photoUrl && t("photo.alone"), post.body].filter(Boolean).join(". ");
  const open = (): void => navigation.navigate("Post", { id: post.id });

  return (
    <Card>
      <Touchable
        label={t("post.open", { name: post.author.displayName, when, content })}
        onPress={open}
        style={styles.content}
      >
        <Byline author={post.author} when={when} />
        {post.body ? <Words numberOfLines={LINES[shape]}>{post.body}</Words> : null}
        <PostPhoto post={post} shape={shape} />
      </Touchable>
      <Row style={styles.buttons}>
        <Row grow gap="sm">
          <LikeButton post={post} />
          <CountButton
            label={t("post.commentCount", { count: post.commentCount })}
            icon="chatbubble-outline"
            count={post.commentCount}
            onPress={open}
          />
        </Row>
        {shape === "feed" && <DeletePostButton post={post} />}
      </Row>
    </Card>
  );
}

/** A post on its own screen, uncut, with the names of those who like it. */
export function WholePostCard({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation("oss");
  const names = (useLikes(post).data ?? []).map(({ user }) => user.displayName).join(", ");
  return (
    <Card>
      <Byline author={post.author} when={momentLabel(post.createdAt, useNow())} />
      {post.body ? <Words selectable>{post.body}</Words> : null}
      <PostPhoto post={post} shape="whole" />
      <Row gap="xs" style={styles.buttons}>
        <LikeButton post={post} />
        {names ? (
          <Words size="caption" color="soft" style={styles.names}>
            {t("post.likedBy", { names })}
          </Words>
        ) : null}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md },
  // The buttons keep their full targets and reach into the card's padding.
  buttons: { marginVertical: -space.md, marginRight: -space.md },
  names: { paddingVertical: space.md, paddingRight: space.md },
});
