import { z } from "zod";
import { listMessages } from "../services/chat/history";
import { listThreads } from "../services/chat/threadList";
import { pageQuerySchema } from "../utils/paging";
import { readInput } from "../utils/refusal";
import { pathId, type Call } from "./call";

const historyQuerySchema = z.object({
  cursor: z
    .string("cursor must be the nextCursor of an earlier page")
    .regex(/^\d{1,9}$/)
    .transform(Number)
    .optional(),
});

export async function threads({ context, caller, req, res }: Call): Promise<void> {
  res.json(await listThreads(context, caller, pathId(req), readInput(pageQuerySchema, req.query).cursor));
}

export async function messages({ context, caller, req, res }: Call): Promise<void> {
  res.json(await listMessages(context, caller, pathId(req), readInput(historyQuerySchema, req.query).cursor));
}
