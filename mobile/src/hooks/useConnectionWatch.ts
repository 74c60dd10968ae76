import NetInfo from "@react-native-community/netinfo";
import { useEffect } from "react";
import { probeServer } from "../api/http";
import { appParts } from "../parts";
import { useConnection } from "../stores/connection";

const PROBE_WHILE_OFFLINE_MS = 3000;

export function useConnectionWatch(): void {
  const online = useConnection((state) => state.online);

  useEffect(() => {
    // Left alone, NetInfo would ask a Google host whether the internet is there.
    NetInfo.configure({ reachabilityUrl: `${appParts().serverUrl}/health`, reachabilityShouldRun: () => false });
    return NetInfo.addEventListener(probeServer);
  }, []);

  useEffect(() => {
    if (online) return;
    const timer = setInterval(probeServer, PROBE_WHILE_OFFLINE_MS);
    return () => clearInterval(timer);
  }, [online]);
}
