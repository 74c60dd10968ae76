import { useIsFocused } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { showThreadAsRead } from "../offline/chatCache";
import { useActiveGroup } from "./useGroups";
import { useAccount } from "./useMe";

/** Makes one mark of a burst of messages. */
const SETTLE_MS = 100;

function watchAppState(onChange: () => void): () => void {
  const watch = AppState.addEventListener("change", onChange);
  return () => watch.remove();
}

/** Marks a thread read up to a message while it is in view. Offline, Socket.IO holds the mark until it reconnects. */
export function useReadMark(threadId: string, seq: number | undefined): void {
  const client = useQueryClient();
  const { socket } = useAccount();
  const groupId = useActiveGroup().id;
  const focused = useIsFocused();
  const inFront = useSyncExternalStore(watchAppState, () => AppState.currentState !== "background");

  useEffect(() => {
    if (!focused || !inFront || seq === undefined) return;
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
  }, [client, socket, groupId, threadId, seq, focused, inFront]);
}
