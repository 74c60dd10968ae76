import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, useState, type ReactElement, type ReactNode, type RefObject } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type NativeScrollEvent, type NativeSyntheticEvent } from "react-native";
import { Button } from "../../components/Button";
import { ListScrollView } from "../../components/ListScrollView";
import { RestWhenCovered } from "../../components/RestWhenCovered";
import { corner, space } from "../../theme/scales";
import type { Line } from "./lines";
import { MessageLine } from "./MessageLine";

/** Within this share of a screen from the end, the list follows new messages. */
const FOLLOW_WITHIN = 0.25;

const FROM_THE_BOTTOM = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: FOLLOW_WITHIN,
  // Midway through an animation the list is not at its end, and would stop following a burst.
  animateAutoScrollToBottom: false,
};

/** How long after the last line changes the list corrects its offset for newly measured rows. */
const MEASUREMENT_WINDOW_MS = 1000;

interface Props {
  ref: RefObject<FlashListRef<Line> | null>;
  lines: Line[];
  /** Above the oldest message. */
  header: ReactElement | null;
  onNearOldest: () => void;
}

function drawLine({ item }: { item: Line }): ReactElement {
  return <MessageLine line={item} />;
}

export function MessageList({ ref, lines, header, onNearOldest }: Props): ReactNode {
  const { t } = useTranslation("chat");
  const [lookingBack, setLookingBack] = useState(false);

  const lastLineKey = lines.at(-1)?.key;
  const lastLineChangedAt = useRef(0);
  useEffect(() => {
    lastLineChangedAt.current = performance.now();
  }, [lastLineKey]);

  // FlashList scrolls to an estimated end, and ignores rows that are measured within the next 100 ms.
  function correctEndOffset(): void {
    if (lookingBack || performance.now() - lastLineChangedAt.current > MEASUREMENT_WINDOW_MS) return;
    ref.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  function noteScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentSize, contentOffset, layoutMeasurement: view } = nativeEvent;
    setLookingBack(contentSize.height - contentOffset.y - view.height > view.height * FOLLOW_WITHIN);
  }

  return (
    <RestWhenCovered>
      <FlashList
        ref={ref}
        tabIndex={0}
        role="group"
        aria-label={t("messages")}
        data={lines}
        keyExtractor={({ key }) => key}
        renderItem={drawLine}
        renderScrollComponent={ListScrollView}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        maintainVisibleContentPosition={FROM_THE_BOTTOM}
        onStartReached={onNearOldest}
        onStartReachedThreshold={0.5}
        onScroll={noteScroll}
        onContentSizeChange={correctEndOffset}
        keyboardShouldPersistTaps="handled"
      />
      {lookingBack && (
        <Button
          kind="secondary"
          icon="arrow-down"
          label={t("toLatest")}
          spokenLabel={t("toLatestSpoken")}
          onPress={() => ref.current?.scrollToEnd({ animated: false })}
          style={styles.toLatest}
        />
      )}
    </RestWhenCovered>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.lg },
  toLatest: { position: "absolute", bottom: space.sm, right: space.lg, borderRadius: corner.pill },
});
