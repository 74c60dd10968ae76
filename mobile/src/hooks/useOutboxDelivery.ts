import { useEffect } from "react";
import { watchOtherTabs } from "../offline/outbox/otherTabs";
import { shelfPrefix } from "../offline/outbox/shelf";
import { useConnection } from "../stores/connection";
import { subscribeToForeground } from "../utils/foreground";
import { useBelongingWatch } from "./useBelongingWatch";
import { useAccount } from "./useMe";
import { useOutbox } from "./useOutbox";

/** Runs the outbox for the length of the session, and wakes it whenever a try has a new chance. */
export function useOutboxDelivery(): void {
  const { socket, user } = useAccount();
  const outbox = useOutbox();
  useBelongingWatch();

  useEffect(() => {
    const flush = (): void => outbox.flush();
    outbox.start();
    socket.on("connect", flush);
    const unsubscribeForeground = subscribeToForeground(flush);
    const stopWatchingConnection = useConnection.subscribe(({ online }) => online && flush());
    const stopWatchingTabs = watchOtherTabs(shelfPrefix(user.id), () => void outbox.reload());
    return () => {
      outbox.stop();
      socket.off("connect", flush);
      unsubscribeForeground();
      stopWatchingConnection();
      stopWatchingTabs();
    };
  }, [outbox, socket, user.id]);
}
