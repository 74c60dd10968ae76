import AsyncStorage from "@react-native-async-storage/async-storage";
import { QueryClient, QueryObserver } from "@tanstack/react-query";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Image } from "expo-image";
import { forgetOtherGroups } from "../src/offline/forgetGroups";
import { keepSession } from "../src/stores/session";
import { NORA, myGroup, openApp, press } from "./support/app";

const nora = {
  ...myGroup().membership,
  displayName: "Nora",
  photoUrl: null,
  joinedBy: "founding",
  requestedAt: NORA.createdAt,
  joinedAt: NORA.createdAt,
};
const ruth = { ...nora, id: "ruths", userId: "user-ruth", displayName: "Ruth", status: "pending", email: "r@b.no" };

describe("answering a request", () => {
  it("confirms a new guardian, names the role, and says so when another guardian answered first", async () => {
    let members = [nora, ruth];
    const answers = {
      "GET /groups/group-1/members": () => ({ members }),
      "POST /memberships/ruths/approve": () => {
        members = [nora];
        return { status: 409, error: { code: "ALREADY_DECLINED", message: "A guardian has already declined this" } };
      },
    };
    const { sent } = await openApp({ link: "lullakin://family/members", answers });
    const approvals = () => sent.filter(({ call }) => call.endsWith("/approve"));
    await press("Approve Ruth");
    expect(screen.getByText("Make Ruth a guardian?")).toBeVisible();
    expect(approvals()).toEqual([]);

    await act(async () => fireEvent.press(screen.getByLabelText("Approve")));
    expect(await screen.findByText("A guardian has already declined this.", {}, { timeout: 15_000 })).toBeVisible();
    expect(approvals()).toMatchObject([{ body: { role: "guardian" } }]);
    await press("OK");
    await waitFor(() => expect(screen.queryByText("Asking to join")).toBeNull(), { timeout: 15_000 });
  });
});

describe("forgetting a group", () => {
  const clearDisk = jest.spyOn(Image, "clearDiskCache").mockResolvedValue(true);
  jest.spyOn(Image, "clearMemoryCache").mockResolvedValue(true);
  let client;
  beforeEach(async () => {
    client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity, staleTime: Infinity } } });
    clearDisk.mockClear();
    await AsyncStorage.clear();
    await keepSession({ token: "a-token", user: NORA });
  });

  it("drops its reads and those that name no group, on screen or not, and keeps another group's", async () => {
    const kept = [
      ["groups", null],
      ["me", null],
      ["children", "stays"],
    ];
    const onScreen = ["assignments", null, "an-id"];
    for (const key of [...kept, onScreen, ["children", "gone"], ["inbox", null]]) client.setQueryData(key, "text");
    const watcher = new QueryObserver(client, { queryKey: onScreen, queryFn: () => new Promise(() => {}) });
    const stopWatching = watcher.subscribe(() => {});

    await forgetOtherGroups(client, NORA.id, ["stays"]);
    expect(client.getQueriesData({}).flatMap(([key, data]) => (data ? [key] : []))).toEqual(kept);
    expect(watcher.getCurrentResult().data).toBeUndefined();
    expect(clearDisk).toHaveBeenCalledTimes(1);
    stopWatching();
  });

  it("clears images once, even when the reads had expired, and never for a join", async () => {
    await forgetOtherGroups(client, NORA.id, ["gone"]);
    await forgetOtherGroups(client, NORA.id, ["gone", "stays"]);
    expect(clearDisk).not.toHaveBeenCalled();
    await forgetOtherGroups(client, NORA.id, ["stays"]);
    await forgetOtherGroups(client, NORA.id, ["stays"]);
    expect(clearDisk).toHaveBeenCalledTimes(1);
  });
});
