import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AdSlot } from "../../billing/AdSlot";
import { TabHeader } from "../../components/Headers";
import { PagedList } from "../../components/PagedList";
import { Explainer } from "../../components/Placeholders";
import { Screen } from "../../components/Screen";
import { useActiveGroup } from "../../hooks/useGroups";
import { useOutboxItems } from "../../hooks/useOutbox";
import { useFeed } from "../../hooks/usePosts";
import { useAppNavigation } from "../../navigation/routes";
import { PostCard } from "./PostCard";
import { UnsentPostCard } from "./UnsentPostCard";

export function FeedScreen(): ReactNode {
  const { t } = useTranslation("oss");
  const navigation = useAppNavigation();
  const group = useActiveGroup();
  const feed = useFeed(group.id);
  const unsent = [...useOutboxItems("post", group.id, feed.data)].reverse();

  // Each post that I write starts the list afresh at the top, where that post appears.
  const [lastWrittenAt, setLastWrittenAt] = useState("");
  if (unsent[0] && unsent[0].writtenAt > lastWrittenAt) setLastWrittenAt(unsent[0].writtenAt);

  return (
    <Screen
      scroll={false}
      header={<TabHeader title={t("feed.title")} eyebrow={group.name} />}
      add={{ label: t("newPost.title"), onPress: () => navigation.navigate("NewPost") }}
    >
      <PagedList
        key={lastWrittenAt}
        read={feed}
        header={unsent.length > 0 && unsent.map((item) => <UnsentPostCard key={item.clientId} item={item} />)}
        draw={(post) => (
          <>
            <PostCard post={post} shape="feed" />
            {post.id === feed.data?.[0]?.id && <AdSlot />}
          </>
        )}
        empty={
          <>
            {unsent.length === 0 && (
              <Explainer icon="heart-outline" title={t("feed.emptyTitle")} text={t("feed.empty")} />
            )}
            <AdSlot />
          </>
        }
      />
    </Screen>
  );
}
