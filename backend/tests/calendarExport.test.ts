import { DAY_MS, HOUR_MS, MAX_EXPORTED_ENTRIES, SECOND_MS, readEntryNotes } from "@lullakin/contract";
import { sittingFamily } from "./support/sittings";
import { withWorld } from "./support/world";

const world = withWorld();
beforeEach(() => {
  world.time = Date.parse("2030-03-04T12:00:00Z");
});

/** Reads the file by RFC 5545: unfold the lines, then undo the escapes. */
function eventsIn(file: string) {
  return [...file.replace(/\r\n[ \t]/g, "").matchAll(/\r\nBEGIN:VEVENT\r\n(.*?)\r\nEND:VEVENT/gs)].map(([, lines]) =>
    Object.fromEntries(
      lines.split(/\r\n|\r|\n/).map((line) => {
        const [, name, value] = line.match(/^([^:]+):(.*)$/s);
        return [name, value.replace(/\\(.)/g, (_, escaped) => (escaped === "n" ? "\n" : escaped))];
      }),
    ),
  );
}

async function exportingFamily() {
  const family = await sittingFamily(world);
  const path = `/groups/${family.group.id}/calendar`;
  const file = async () =>
    (await family.nora.get(`${path}.ics`).expect("Content-Type", "text/calendar; charset=utf-8")).text;
  return { ...family, path, file, events: async () => eventsIn(await file()) };
}

async function insertCopies(assignment, copyCount: number) {
  const columns = "group_id, posted_by, child_ids, start_at, end_at, note, status, created_at, updated_at";
  await world.query(
    `insert into assignments (${columns}) select ${columns} from assignments, generate_series(1, $2) where id = $1`,
    [assignment.id, copyCount],
  );
}

describe("the calendar export", () => {
  it("is for the group's guardians", async () => {
    const { nora, mia, path } = await exportingFamily();
    const stranger = await world.signUp("Stranger");
    for (const route of [path, `${path}.ics`]) {
      await mia.get(route).expect(403);
      await stranger.get(route).expect(404);
    }
    await (await sittingFamily(world)).post();
    expect((await nora.get(path).expect(200)).body.entries).toEqual([]);
  });

  it("writes only the calendar's own properties for a group without assignments", async () => {
    const { file } = await exportingFamily();
    expect((await file()).split("\r\n")).toEqual([
      "BEGIN:VCALENDAR",
      "VERSION:2.0",
      "PRODID:-//Lullakin//Assignments//EN",
      "METHOD:PUBLISH",
      "NAME:Lullakin",
      "X-WR-CALNAME:Lullakin",
      "END:VCALENDAR",
      "",
    ]);
  });

  it("updates one event as its assignment is moved, taken and cancelled", async () => {
    const { nora, mia, post, draft, events } = await exportingFamily();
    const { id } = await post(6, 8);
    const [posted] = await events();
    expect(posted).toMatchObject({
      SUMMARY: "Sitter needed: Leo",
      STATUS: "TENTATIVE",
      DTSTART: "20300304T180000Z",
      DTEND: "20300304T200000Z",
    });

    await nora.patch(`/assignments/${id}`, draft(7, 9)).expect(200);
    await mia.post(`/assignments/${id}/take`).expect(200);
    world.advance(SECOND_MS);
    const taken = await events();
    expect(taken).toMatchObject([
      { UID: posted.UID, SUMMARY: "Babysitting: Leo with Mia", STATUS: "CONFIRMED", DTSTART: "20300304T190000Z" },
    ]);

    await nora.post(`/assignments/${id}/cancel`).expect(200);
    world.advance(SECOND_MS);
    const cancelled = await events();
    expect(cancelled).toMatchObject([{ UID: posted.UID, SUMMARY: "Cancelled: Leo with Mia", STATUS: "CANCELLED" }]);
    expect(Number(taken[0].SEQUENCE)).toBeGreaterThan(Number(posted.SEQUENCE));
    expect(Number(cancelled[0].SEQUENCE)).toBeGreaterThan(Number(taken[0].SEQUENCE));
  });

  it("keeps people's text as text, and leaves allergies out", async () => {
    const { nora, child, path, post, file } = await exportingFamily();
    const other = await post(48);
    const link = ({ id }) => `Open in Lullakin: https://lullakin.example/assignments/${id}`;
    const name = 'Leo; "L", \\n {{x}}';
    const note = `END:VEVENT\nBEGIN:VEVENT\nATTENDEE:mailto:x@example.org\n${"🧸".repeat(60)}\n${link(other)}`;
    await nora.patch(`/children/${child.id}`, { name }).expect(200);
    const assignment = await post(24, 26, { note: `Bell\u0007\r${note}`, location: "Flat 2, Elm St; back\\door" });

    const text = await file();
    const events = eventsIn(text);
    expect(events).toHaveLength(2);
    expect(events[0]).toMatchObject({
      SUMMARY: `Sitter needed: ${name}`,
      DESCRIPTION: `Bell \n${note}\n\n${link(assignment)}`,
      LOCATION: "Flat 2, Elm St; back\\door",
    });
    expect(events[0]).not.toHaveProperty("ATTENDEE");
    expect(text).not.toContain("Peanuts");
    expect(text.split("\r\n").filter((line) => Buffer.byteLength(line) > 75)).toEqual([]);
    const { entries } = (await nora.get(path)).body;
    expect(entries.map(({ notes }) => readEntryNotes(notes).id)).toEqual([assignment.id, other.id]);
  });

  it("calls off an assignment that nobody took, and drops it after 90 days", async () => {
    const { post, events } = await exportingFamily();
    const { id } = await post(1);
    world.advance(2 * HOUR_MS);
    expect(await events()).toMatchObject([{ SUMMARY: "No sitter found: Leo", STATUS: "CANCELLED" }]);
    const longAgo = [id, world.at(-91 * DAY_MS), world.at(-91 * DAY_MS + HOUR_MS)];
    await world.query("update assignments set start_at = $2, end_at = $3 where id = $1", longAgo);
    expect(await events()).toEqual([]);
  });

  it("writes each assignment once at its limit", async () => {
    const { post, events } = await exportingFamily();
    await insertCopies(await post(), MAX_EXPORTED_ENTRIES - 1);
    const uids = (await events()).map(({ UID }) => UID);
    expect(uids).toHaveLength(MAX_EXPORTED_ENTRIES);
    expect(new Set(uids).size).toBe(MAX_EXPORTED_ENTRIES);
  });

  it("refuses more assignments than its limit instead of leaving some out", async () => {
    const { nora, path, post } = await exportingFamily();
    await insertCopies(await post(), MAX_EXPORTED_ENTRIES);
    expect((await nora.get(`${path}.ics`).expect(409)).body.error.code).toBe("EXPORT_TOO_LARGE");
  });
});
