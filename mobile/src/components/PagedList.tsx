import { FlashList } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { PagedRead } from "../hooks/useRead";
import { space } from "../theme/scales";
import { Button } from "./Button";
import { ListScrollView } from "./ListScrollView";
import { Loaded } from "./Placeholders";
import { RestWhenCovered } from "./RestWhenCovered";
import { FLOATING_CLEARANCE } from "./Screen";

interface Props<Item> {
  read: PagedRead<Item>;
  draw: (item: Item) => ReactNode;
  /** Scrolls away with the list. */
  header?: ReactNode;
  empty: ReactElement;
}

/** A long list with its loading, failed and empty states. It belongs in a Screen with scroll={false}. */
export function PagedList<Item extends { id: string }>({ read, draw, header, empty }: Props<Item>): ReactNode {
  const { t } = useTranslation();
  function showMore(): void {
    if (read.hasNextPage && !read.isFetching) void read.fetchNextPage();
  }
  return (
    <RestWhenCovered>
      <FlashList
        data={read.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <View style={styles.spaced}>{draw(item)}</View>}
        ListHeaderComponent={header ? <View style={styles.spaced}>{header}</View> : null}
        ListEmptyComponent={<Loaded read={read}>{() => empty}</Loaded>}
        ListFooterComponent={
          read.hasNextPage ? (
            <Button kind="quiet" label={t("showMore")} busy={read.isFetching} onPress={showMore} />
          ) : null
        }
        onEndReached={showMore}
        onEndReachedThreshold={1}
        // Left on, it hides an item that arrives at the top.
        maintainVisibleContentPosition={{ disabled: true }}
        renderScrollComponent={ListScrollView}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </RestWhenCovered>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: FLOATING_CLEARANCE },
  spaced: { gap: space.md, paddingBottom: space.md },
});
