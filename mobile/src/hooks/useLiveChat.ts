import type { ChangeSignal, Message } from "@lullakin/contract";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { receiveMessage, threadsKey } from "../offline/chatCache";
import { refreshReads } from "../offline/refresh";
import { useAccount } from "./useMe";

const GATHER_EVENTS_MS = 500;

/** Puts live messages in their threads, and keeps the thread list and its unread counts up to date. */
export function useLiveChat(): void {
  const client = useQueryClient();
  const { socket } = useAccount();

  useEffect(() => {
    const recounts = new Map<string, ReturnType<typeof setTimeout>>();

    async function recount(groupId: string): Promise<void> {
      recounts.delete(groupId);
      await client.cancelQueries({ queryKey: threadsKey(groupId) });
      await client.invalidateQueries({ queryKey: threadsKey(groupId) });
    }
    // Events can overtake each other between servers, so counts are read and not worked out here.
    function recountSoon({ groupId }: { groupId: string }): void {
      if (recounts.has(groupId)) return;
      const timer = setTimeout(() => void recount(groupId), GATHER_EVENTS_MS);
      recounts.set(groupId, timer);
    }
    function onMessage(message: Message): void {
      void receiveMessage(client, message);
      recountSoon(message);
    }
    // An assignment's thread is named after its time and children.
    function onChange({ groupId, topics }: ChangeSignal): void {
      const renamed = topics.includes("assignments") || topics.includes("children");
      if (renamed && !topics.includes("chat")) void refreshReads(client, { groupId, topics: ["chat"] });
    }

    socket.on("message:new", onMessage).on("read:update", recountSoon).on("changed", onChange);
    return () => {
      socket.off("message:new", onMessage).off("read:update", recountSoon).off("changed", onChange);
      for (const timer of recounts.values()) clearTimeout(timer);
    };
  }, [client, socket]);
}
