import { newCommentSchema } from "@lullakin/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { refusedWith } from "../../api/failure";
import { Composer } from "../../components/Composer";
import { BackHeader } from "../../components/Headers";
import { Loaded } from "../../components/Placeholders";
import { Screen } from "../../components/Screen";
import { useAddComment } from "../../hooks/useComments";
import { useActiveGroup } from "../../hooks/useGroups";
import { useMarkSeen } from "../../hooks/useMarkSeen";
import { usePost } from "../../hooks/usePosts";
import { useAppNavigation, type ScreenProps } from "../../navigation/routes";
import { useRecordGroup } from "../groups/useGroupRedirect";
import { Discussion } from "./Discussion";
import { DeletePostButton } from "./PostButtons";

export function PostScreen({ route }: ScreenProps<"Post">): ReactNode {
  const { id } = route.params;
  const { t } = useTranslation("oss");
  const navigation = useAppNavigation();
  const { id: groupId } = useActiveGroup();
  const read = usePost(groupId, id);
  const post = refusedWith(read.error, "NOT_FOUND") ? undefined : read.data;
  const comment = useAddComment(id);
  useMarkSeen({ groupId, kinds: ["commentAdded"], refId: id });
  useRecordGroup(post?.groupId, `/oss/${id}`);

  function leave(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      scroll={!post}
      header={
        <BackHeader title={t("post.title")} accessory={post && <DeletePostButton post={post} onDeleted={leave} />} />
      }
      footer={
        post && (
          <Composer
            label={t("comments.write")}
            sendLabel={t("comments.send")}
            schema={newCommentSchema}
            onSend={comment.mutateAsync}
          />
        )
      }
    >
      <Loaded read={read}>{(loaded) => <Discussion post={loaded} sentId={comment.data?.id} />}</Loaded>
    </Screen>
  );
}
