import { useEffect } from "react";
import { belongsToGroup } from "../stores/belonging";
import { useMyGroups } from "./useGroups";

export function useBelongingWatch(): void {
  const belongs = useMyGroups().data?.some(({ membership }) => membership.status === "active") ?? false;
  useEffect(() => belongsToGroup.setState(belongs), [belongs]);
}
