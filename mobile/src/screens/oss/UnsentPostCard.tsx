import type { ReactNode } from "react";
import { Card } from "../../components/Card";
import { DeliveryMark } from "../../components/DeliveryMark";
import { Words } from "../../components/Words";
import { useMe } from "../../hooks/useMe";
import { useNow } from "../../hooks/useNow";
import type { OutboxItem } from "../../offline/outbox/items";
import { agoLabel } from "../../utils/time";
import { Byline } from "./Byline";
import { UnsentPhoto } from "./PostPhoto";

export function UnsentPostCard({ item }: { item: OutboxItem<"post"> }): ReactNode {
  const { body, photo } = item.payload;
  return (
    <Card>
      <Byline author={useMe()} when={agoLabel(item.writtenAt, useNow())} />
      <DeliveryMark item={item} />
      {body ? <Words selectable>{body}</Words> : null}
      {photo && <UnsentPhoto photo={photo} />}
    </Card>
  );
}
