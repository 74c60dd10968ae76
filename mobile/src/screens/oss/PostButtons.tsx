import { mayDeletePost, type Post } from "@lullakin/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Icon, type IconName } from "../../components/Icon";
import { Touchable, type PressHandler } from "../../components/Touchable";
import { Words } from "../../components/Words";
import { useActiveGroup } from "../../hooks/useGroups";
import { useMyLike } from "../../hooks/useLikes";
import { useDeletePost } from "../../hooks/usePosts";
import { ask, toast } from "../../stores/prompts";
import type { Tone } from "../../theme/palettes";
import { space } from "../../theme/scales";

interface CountProps {
  label: string;
  icon: IconName;
  tone?: Tone;
  count: number;
  onPress: PressHandler;
}

export function CountButton({ icon, tone, count, ...rest }: CountProps): ReactNode {
  const { t } = useTranslation("oss");
  return (
    <Touchable {...rest} style={styles.count}>
      <Icon name={icon} size={22} color={tone} />
      <Words color="soft">{t("post.number", { n: count })}</Words>
    </Touchable>
  );
}

export function LikeButton({ post }: { post: Post }): ReactNode {
  const { t } = useTranslation("oss");
  const { liked, count, toggle } = useMyLike(post);
  return (
    <CountButton
      label={t("post.likeButton", { action: t(liked ? "post.unlike" : "post.like"), count })}
      icon={liked ? "heart" : "heart-outline"}
      tone={liked ? "danger" : "soft"}
      count={count}
      onPress={toggle}
    />
  );
}

/** Drawn only for those who may delete the post. */
export function DeletePostButton({ post, onDeleted }: { post: Post; onDeleted?: () => void }): ReactNode {
  const { t } = useTranslation("oss");
  const { membership } = useActiveGroup();
  const erase = useDeletePost(() => {
    toast(t("post.deleted"));
    onDeleted?.();
  });
  if (!mayDeletePost(post, membership)) return null;

  async function confirm(): Promise<void> {
    const question = { title: t("post.deleteTitle"), message: t("post.deleteMessage"), confirmLabel: t("post.delete") };
    if (await ask({ ...question, destructive: true })) await erase.mutateAsync(post.id);
  }

  return (
    <Touchable label={t("post.delete")} disabled={erase.isPending} onPress={confirm} style={styles.centered}>
      <Icon name="trash-outline" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  count: { flexDirection: "row", alignItems: "center", justifyContent: "flex-start", gap: space.xs },
  centered: { alignItems: "center" },
});
