import type { Context } from "@lullakin/backend/src/context";
import { users } from "@lullakin/backend/src/models/users";
import { DAY_MS, type Assignment, type Child, type Group, type PlainDate, type Post } from "@lullakin/contract";
import { createPersonaClient, type PersonaClient } from "./personaClient";

interface Family {
  groupId: string;
  nora: PersonaClient;
  mia: PersonaClient;
  theo: PersonaClient;
}

function getLocalTime(dayOffset: number, hour: number, minute: number = 0): Date {
  const today = new Date();
  return new Date(today.getFullYear(), today.getMonth(), today.getDate() + dayOffset, hour, minute);
}

function getBirthDate(ageInDays: number): PlainDate {
  return new Date(Date.now() - ageInDays * DAY_MS).toISOString().slice(0, 10);
}

async function addChild({ groupId, nora }: Family, details: object): Promise<string> {
  const { child } = await nora.request<{ child: Child }>("POST", `/groups/${groupId}/children`, details);
  return child.id;
}

async function addAssignment({ groupId, nora }: Family, draft: object): Promise<string> {
  const { assignment } = await nora.request<{ assignment: Assignment }>(
    "POST",
    `/groups/${groupId}/assignments`,
    draft,
  );
  return assignment.id;
}

async function addPost({ groupId }: Family, author: PersonaClient, body: string): Promise<string> {
  const { post } = await author.request<{ post: Post }>("POST", `/groups/${groupId}/posts`, { body });
  // Otherwise the trophy banner covers Home at the author's first sign-in.
  await author.request("POST", `/groups/${groupId}/trophies/seen`, { code: "firstPost" });
  return post.id;
}

async function seedAssignments(family: Family): Promise<void> {
  const { nora, mia, theo } = family;
  const ellaId = await addChild(family, {
    name: "Ella",
    birthDate: getBirthDate(1600),
    notes: "Two books at bedtime, and the door left open.",
  });
  const leoId = await addChild(family, {
    name: "Leo",
    birthDate: getBirthDate(440),
    allergies: "Peanuts",
    notes: "Naps after lunch with the grey rabbit.",
  });

  const afternoonId = await addAssignment(family, {
    childIds: [leoId],
    startAt: getLocalTime(1, 15, 30),
    endAt: getLocalTime(1, 18),
    location: "At ours",
    note: "Snack is in the fridge.",
  });
  await mia.request("POST", `/assignments/${afternoonId}/take`);
  await mia.sendMessage(afternoonId, "Is the key in the usual place?");
  await nora.sendMessage(afternoonId, "Yes, with the neighbour at number 12.");

  const pickupId = await addAssignment(family, {
    childIds: [ellaId],
    startAt: getLocalTime(4, 16),
    endAt: getLocalTime(4, 19),
    location: "Pick up at swimming",
  });
  await theo.request("POST", `/assignments/${pickupId}/take`);
  await theo.request("POST", `/assignments/${pickupId}/change-requests`, { newEndAt: getLocalTime(4, 18, 30) });

  await addAssignment(family, {
    childIds: [ellaId, leoId],
    startAt: getLocalTime(2, 18),
    endAt: getLocalTime(2, 23),
    location: "At ours",
    note: "Dinner is ready to heat. Bed at half past seven.",
  });
  await addAssignment(family, {
    childIds: [ellaId, leoId],
    startAt: getLocalTime(15, 17),
    endAt: getLocalTime(16, 10),
    note: "We’re at a wedding and back after breakfast.",
  });
}

async function seedPosts(family: Family): Promise<void> {
  const { nora, mia, theo } = family;
  const stepsPostId = await addPost(family, nora, "Leo walked from the sofa to the kitchen all by himself today!");
  for (const member of [mia, theo]) await member.request("POST", `/posts/${stepsPostId}/likes`);

  const fortPostId = await addPost(family, theo, "Blanket fort built, inspected and slept in.");
  for (const member of [nora, mia]) await member.request("POST", `/posts/${fortPostId}/likes`);
  await nora.request("POST", `/posts/${fortPostId}/comments`, { body: "Ella says it has to stay up all week." });
}

async function seedGroupChat({ groupId, nora, mia, theo }: Family): Promise<void> {
  await nora.sendMessage(groupId, "I’ve posted the next two weeks. Take whatever suits you.");
  await mia.sendMessage(groupId, "I took the afternoon with Leo. We’ll go and feed the ducks.");
  await theo.sendMessage(groupId, "I can fetch Ella from swimming, but I have to leave a bit early.");
  await nora.sendMessage(groupId, "Thank you both! That leaves one evening and the wedding.");
  await mia.sendMessage(groupId, "I’ll check my shifts and let you know.");
}

/** Fills an empty database through the API, as the app would. */
export async function addSampleFamily(context: Context, serverUrl: string): Promise<void> {
  if ((await context.db.$count(users)) > 0) return;
  const nora = await createPersonaClient(context, serverUrl, "nora");
  const mia = await createPersonaClient(context, serverUrl, "mia");
  const theo = await createPersonaClient(context, serverUrl, "theo");

  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const { group } = await nora.request<{ group: Group }>("POST", "/groups", {
    name: "Maple Street",
    requireApproval: false,
    timeZone,
  });
  for (const sitter of [mia, theo]) {
    await sitter.request("POST", "/groups/join", { code: group.inviteCode, role: "babysitter" });
  }
  await nora.request("PATCH", `/groups/${group.id}`, { requireApproval: true });

  const family = { groupId: group.id, nora, mia, theo };
  await seedAssignments(family);
  await seedPosts(family);
  await seedGroupChat(family);
}
