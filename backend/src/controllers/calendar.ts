import { listCalendarEntries } from "../services/calendar/entries";
import { generateIcsChunks } from "../services/calendar/ics";
import { pathId, type Call } from "./call";

export async function entries({ context, caller, req, res }: Call): Promise<void> {
  res.json({ entries: await listCalendarEntries(context, caller, pathId(req)) });
}

export async function file({ context, caller, req, res }: Call): Promise<void> {
  const chunks = generateIcsChunks(await listCalendarEntries(context, caller, pathId(req)), context.clock.now());
  res.attachment("lullakin.ics");
  for await (const chunk of chunks) res.write(chunk);
  res.end();
}
