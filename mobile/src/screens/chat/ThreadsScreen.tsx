import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TabHeader } from "../../components/Headers";
import { PagedList } from "../../components/PagedList";
import { Screen } from "../../components/Screen";
import { Words } from "../../components/Words";
import { useActiveGroup } from "../../hooks/useGroups";
import { useNow } from "../../hooks/useNow";
import { useThreads } from "../../hooks/useThreads";
import { space } from "../../theme/scales";
import { ThreadCard } from "./ThreadCard";

export function ThreadsScreen(): ReactNode {
  const { t } = useTranslation(["chat", "common"]);
  const { name } = useActiveGroup();
  const threads = useThreads();
  const now = useNow();
  const hint = (
    <Words color="soft" centered style={{ padding: space.lg }}>
      {t("assignmentHint")}
    </Words>
  );
  return (
    <Screen scroll={false} header={<TabHeader eyebrow={name} title={t("common:tabs.ChatTab")} />}>
      <PagedList
        read={threads}
        empty={hint}
        draw={(thread) => (
          <>
            <ThreadCard thread={thread} now={now} />
            {threads.data?.length === 1 && hint}
          </>
        )}
      />
    </Screen>
  );
}
