import type { ChangeSignal } from "@lullakin/contract";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { probeServer } from "../api/http";
import { refreshReads } from "../offline/refresh";
import { useConnection } from "../stores/connection";
import { subscribeToForeground } from "../utils/foreground";
import { useAccount } from "./useMe";

const RECONNECT_AFTER_REFUSAL_MS = 5000;
/** If one request gets a 503 while others succeed, each refresh toggles `online` and would start the next. */
const MIN_REFRESH_INTERVAL_MS = 3000;

/** Keeps reads fresh: one topic on the server's signal, and all of them after any gap in which one could be missed. */
export function useLiveUpdates(): void {
  const client = useQueryClient();
  const { socket } = useAccount();

  useEffect(() => {
    let reconnection: ReturnType<typeof setTimeout> | undefined;
    function refresh(signal?: ChangeSignal): void {
      void refreshReads(client, signal);
    }
    let refreshTimer: ReturnType<typeof setTimeout> | undefined;
    let nextRefreshTime = 0;
    function scheduleRefresh(): void {
      clearTimeout(refreshTimer);
      const delayMs = Math.max(0, nextRefreshTime - performance.now());
      refreshTimer = setTimeout(() => {
        nextRefreshTime = performance.now() + MIN_REFRESH_INTERVAL_MS;
        refresh();
      }, delayMs);
    }
    function onLoss(): void {
      if (socket.active) return probeServer();
      // Socket.IO gives up once the server refuses it. Reading the profile finds out if the session has ended.
      refresh({ groupId: null, topics: ["me"] });
      reconnection = setTimeout(() => socket.connect(), RECONNECT_AFTER_REFUSAL_MS);
    }

    socket.on("changed", refresh).on("connect", refresh).on("disconnect", onLoss).on("connect_error", onLoss).connect();
    const stopWatching = useConnection.subscribe(({ online }) => online && scheduleRefresh());
    const unsubscribeForeground = subscribeToForeground(refresh);
    return () => {
      clearTimeout(reconnection);
      clearTimeout(refreshTimer);
      stopWatching();
      unsubscribeForeground();
      socket
        .off("changed", refresh)
        .off("connect", refresh)
        .off("disconnect", onLoss)
        .off("connect_error", onLoss)
        .disconnect();
    };
  }, [client, socket]);
}
