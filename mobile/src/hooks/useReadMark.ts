import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { showThreadAsRead } from "../offline/chatCache";
import { useActiveGroup } from "./useGroups";
import { useIsScreenVisible } from "./useIsScreenVisible";
import { useAccount } from "./useMe";

/** Makes one mark of a burst of messages. */
const SETTLE_MS = 100;

/** Marks a thread read up to a message while it is in view. Offline, Socket.IO holds the mark until it reconnects. */
export function useReadMark(threadId: string, seq: number | undefined): void {
  const client = useQueryClient();
  const { socket } = useAccount();
  const groupId = useActiveGroup().id;
  const isVisible = useIsScreenVisible();

  useEffect(() => {
    if (!isVisible || seq === undefined) return;
    const mark = (): void => {
      socket.emit("read:update", { threadId, seq });
      showThreadAsRead(client, groupId, threadId, seq);
    };
    const timer = setTimeout(mark, SETTLE_MS);
    // A mark written into a dying connection is lost.
    socket.on("connect", mark);
    return () => {
      clearTimeout(timer);
      socket.off("connect", mark);
    };
  }, [client, socket, groupId, threadId, seq, isVisible]);
}
