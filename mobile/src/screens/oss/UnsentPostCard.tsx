import type { ReactNode } from "react";
import { Card } from "../../components/Card";
import { DeliveryMark } from "../../components/DeliveryMark";
import { Words } from "../../components/Words";
import { useMe } from "../../hooks/useMe";
import { useNow } from "../../hooks/useNow";
import { useQueuedPhotoUri } from "../../hooks/usePosts";
import type { OutboxItem } from "../../offline/outbox/items";
import type { QueuedPhoto } from "../../offline/outbox/kinds/post";
import { agoLabel } from "../../utils/time";
import { Byline } from "./Byline";
import { DraftPhoto } from "./PostPhoto";

function WaitingPhoto({ photo }: { photo: QueuedPhoto }): ReactNode {
  return <DraftPhoto uri={useQueuedPhotoUri(photo.name)} size={photo} />;
}

export function UnsentPostCard({ item }: { item: OutboxItem<"post"> }): ReactNode {
  const { body, photo } = item.payload;
  return (
    <Card>
      <Byline author={useMe()} when={agoLabel(item.writtenAt, useNow())} />
      {body ? <Words selectable>{body}</Words> : null}
      {photo && <WaitingPhoto photo={photo} />}
      <DeliveryMark item={item} />
    </Card>
  );
}
