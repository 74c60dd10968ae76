import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useState } from "react";
import { useAction } from "../hooks/useAction";
import { useMyGroups } from "../hooks/useGroups";
import { useAccount, useChangeProfile, useMe } from "../hooks/useMe";
import { openGroup, rootNavigation } from "../navigation/routes";
import { refreshReads } from "../offline/refresh";
import { appParts } from "../parts";
import { useConnection } from "../stores/connection";
import { currentSession } from "../stores/session";
import type { PushTarget } from "./PushService";
import { useLocalNews } from "./useLocalNews";
import { useLocalReminders } from "./useLocalReminders";

/** Asks for permission once there is a group to hear about, and tells the server the token. True once granted. */
function useRegistration(): boolean {
  const { push } = appParts();
  const { pushToken: savedToken } = useMe();
  const hasGroup = Boolean(useMyGroups().data?.length);
  const online = useConnection((state) => state.online);
  const profile = useChangeProfile();
  const registration = useAction(async () => push?.register(), []);
  const pushToken = registration.data;

  const catchUp = useEffectEvent(() => {
    if (registration.isIdle || registration.isError) registration.mutate(undefined);
    if (pushToken && pushToken !== savedToken) profile.mutate({ pushToken });
  });
  useEffect(() => {
    if (push && hasGroup && online) catchUp();
  }, [push, hasGroup, online, pushToken]);
  return Boolean(pushToken);
}

function useReception(): void {
  const client = useQueryClient();
  // Held as state, so that the tap that launched the app waits for the navigator's first render.
  const [tap, setTap] = useState<PushTarget>();

  useEffect(
    () =>
      appParts().push?.onReceive(({ target, tapped }) => {
        void refreshReads(client);
        if (tapped) setTap({ ...target });
      }),
    [client],
  );
  useEffect(() => {
    if (!tap || !rootNavigation.isReady()) return;
    if ("entryId" in tap) rootNavigation.navigate("Notification", { id: tap.entryId });
    else openGroup(tap.groupId, `/assignments/${tap.assignmentId}`);
  }, [tap]);
}

function useUnregisterAtSignOut(): void {
  const { token } = useAccount();
  useEffect(
    () => () => {
      // Android also unmounts the app when it is merely closed, and reminders must outlive that.
      if (currentSession()?.token !== token) void appParts().push?.unregister();
    },
    [token],
  );
}

/** Connects the signed-in account to the push service, if the entry point handed one in. */
export function usePushBridge(): void {
  useLocalReminders(useRegistration());
  useLocalNews();
  useReception();
  useUnregisterAtSignOut();
}
