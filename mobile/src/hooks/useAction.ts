import type { Topic } from "@lullakin/contract";
import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import { explainFailure, wasUnreachable } from "../api/failure";
import { i18n } from "../i18n";
import { refreshReads } from "../offline/refresh";
import { ask } from "../stores/prompts";

export type Action<Input, Output = unknown> = UseMutationResult<Output, Error, Input>;

/**
 * A change that needs a connection. It stays pending until the topics it touches have been read again,
 * after a refusal too, since that usually means the screen was out of date.
 */
export function useAction<Input, Output>(
  perform: (input: Input) => Promise<Output>,
  topics: Topic[],
): Action<Input, Output> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => perform(input),
    onSettled: (_output, fault) =>
      wasUnreachable(fault) ? undefined : refreshReads(client, { groupId: null, topics }),
  });
}

/** For an action with no form to show its failure in: `action.mutateAsync(input).catch(tellFailure)`. */
export function tellFailure(fault: unknown): void {
  void ask({
    title: i18n.t(wasUnreachable(fault) ? "failure.offlineTitle" : "failure.actionTitle"),
    message: explainFailure(fault),
  });
}
