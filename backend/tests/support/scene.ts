import { HOUR_MS } from "@lullakin/contract";
import { household } from "./household";
import { uploadPicture } from "./pictures";
import type { World } from "./world";

/** A group with one of everything, a person in every standing, and the id of each record by name. */
export async function fullScene(world: World) {
  const home = await household(world);
  const { group, child, nora, mia, theo, ruth } = home;
  const inGroup = (path) => `/groups/${group.id}${path}`;
  const sitting = async (hours, taker?) => {
    const times = { startAt: world.at(hours * HOUR_MS), endAt: world.at((hours + 1) * HOUR_MS) };
    const { id } = (await nora.post(inGroup("/assignments"), { childIds: [child.id], ...times }).expect(201)).body
      .assignment;
    await taker?.post(`/assignments/${id}/take`).expect(200);
    return id;
  };

  const [ended, open, held, contested] = [
    await sitting(1, mia),
    await sitting(10),
    await sitting(20, mia),
    await sitting(30, mia),
  ];
  world.advance(3 * HOUR_MS);
  const { changeRequest } = (
    await mia.post(`/assignments/${contested}/change-requests`, { newNote: "Later?" }).expect(201)
  ).body;
  const { careLog } = (
    await mia.post(`/assignments/${ended}/care-logs`, { childId: child.id, type: "sleep" }).expect(201)
  ).body;
  const photoUrl = await uploadPicture(theo);
  const { post } = (await theo.post(inGroup("/posts"), { body: "Blanket fort", photoUrl }).expect(201)).body;
  const request = await home.join(ruth);
  await nora.delete(await home.pathOf(theo)).expect(200);

  return {
    home,
    sitting,
    code: await home.currentCode(),
    at: world.at,
    people: { outsider: await world.signUp("Stranger"), pending: ruth, removed: theo, babysitter: mia, guardian: nora },
    ids: {
      group: group.id,
      child: child.id,
      ended,
      open,
      held,
      change: changeRequest.id,
      careLog: careLog.id,
      post: post.id,
      photo: photoUrl.split("/").at(-1),
      request: request.id,
      member: (await home.inSwitcher(home.sam)).membership.id,
      guardiansEntry: (await nora.get("/notifications")).body.notifications[0].id,
    },
  };
}
