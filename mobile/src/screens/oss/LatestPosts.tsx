import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card } from "../../components/Card";
import { IconTile } from "../../components/Icon";
import { ListRow } from "../../components/ListRow";
import { Section } from "../../components/Section";
import { useActiveGroup } from "../../hooks/useGroups";
import { useOutboxItems } from "../../hooks/useOutbox";
import { useFeed } from "../../hooks/usePosts";
import { useAppNavigation } from "../../navigation/routes";
import { PostCard } from "./PostCard";
import { SectionWait } from "./SectionWait";
import { UnsentPostCard } from "./UnsentPostCard";

const SHOWN = 2;

export function LatestPosts(): ReactNode {
  const { t } = useTranslation(["oss", "common"]);
  const navigation = useAppNavigation();
  const { id: groupId } = useActiveGroup();
  const feed = useFeed(groupId);
  const unsent = useOutboxItems("post", groupId, feed.data).at(-1);

  return (
    <Section
      title={t("feed.latest")}
      link={{ label: t("common:seeAll"), onPress: () => navigation.navigate("OssTab", { screen: "Top", pop: true }) }}
    >
      {unsent && <UnsentPostCard key={unsent.clientId} item={unsent} />}
      <SectionWait read={feed} failure={t("feed.failed")} />
      {feed.data?.slice(0, SHOWN).map((post) => (
        <PostCard key={post.id} post={post} shape="glance" />
      ))}
      {feed.data?.length === 0 && !unsent && (
        <Card>
          <ListRow
            leading={<IconTile name="heart-outline" />}
            title={t("feed.emptyTitle")}
            detail={t("feed.first")}
            onPress={() => navigation.navigate("NewPost")}
          />
        </Card>
      )}
    </Section>
  );
}
