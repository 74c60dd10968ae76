import { act, render, screen, waitFor } from "@testing-library/react-native";
import { App } from "../src/App";
import { chooseGroup, useSessionStore } from "../src/stores/session";
import { accountKey, readStored } from "../src/stores/storage";
import { NORA, myGroup, openApp } from "./support/app";

const CABIN = { ...myGroup({ id: "membership-2", groupId: "group-2" }), id: "group-2", name: "Cabin" };
const post = {
  id: "post-1",
  groupId: "group-1",
  authorId: NORA.id,
  author: NORA,
  body: "Bring the sledge",
  photoUrl: null,
  likeCount: 0,
  commentCount: 0,
  createdAt: "2027-01-02T12:00:00Z",
};

async function waitUntilCached(text) {
  const readCache = async () => JSON.stringify(await readStored(accountKey(NORA.id, "reads")));
  await waitFor(async () => expect(await readCache()).toContain(text));
}

test("a cold start on a link to another group's cached post switches groups without a navigation error", async () => {
  const answers = { "GET /groups": { groups: [myGroup(), CABIN] }, "GET /posts/post-1": { post } };
  await openApp({ link: "lullakin://oss/post-1", answers });
  await waitUntilCached(post.body);
  screen.unmount();
  await chooseGroup(CABIN.id);
  const logError = jest.spyOn(console, "error");

  render(<App />);
  await act(async () => {});

  await waitFor(() => expect(useSessionStore.getState().groupId).toBe(post.groupId));
  expect(await screen.findByText(post.body)).toBeVisible();
  expect(logError).not.toHaveBeenCalledWith(expect.stringContaining("navigat"));
});
