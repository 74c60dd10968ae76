import { readMarksSchema } from "@lullakin/contract";
import { z } from "zod";
import { findEntry, listEntries, listUnreadEntries } from "../services/inbox/entries";
import { markEntriesRead } from "../services/inbox/readMarks";
import { pageQuerySchema } from "../utils/paging";
import { readInput, Refusal } from "../utils/refusal";
import { pathId, type Call } from "./call";

const listQuerySchema = pageQuerySchema.extend({ unread: z.stringbool("unread must be true or false").optional() });

export async function list({ context, caller, req, res }: Call): Promise<void> {
  const { unread, cursor } = readInput(listQuerySchema, req.query);
  res.json(await (unread ? listUnreadEntries : listEntries)(context, caller.user.id, cursor));
}

export async function show({ context, caller, req, res }: Call): Promise<void> {
  const notification = await findEntry(context, caller.user.id, pathId(req));
  if (!notification) throw new Refusal("NOT_FOUND");
  res.json({ notification });
}

export async function readSome({ context, caller, req, res }: Call): Promise<void> {
  await markEntriesRead(context, caller.user.id, readInput(readMarksSchema, req.body).ids);
  res.status(204).end();
}

export async function readEverything({ context, caller, res }: Call): Promise<void> {
  await markEntriesRead(context, caller.user.id);
  res.status(204).end();
}
