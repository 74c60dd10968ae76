import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Camera } from "expo-camera";
import { getStringAsync, setStringAsync } from "expo-clipboard";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { Scanner } from "../src/screens/joining/Scanner";
import { installParts } from "../src/parts";
import { sharePng } from "../src/utils/share";
import { SERVER_URL, myGroup, openApp, press } from "./support/app";

jest.mock("expo-camera", () => ({ Camera: { requestCameraPermissionsAsync: jest.fn() }, CameraView: "CameraView" }));
jest.mock("expo-clipboard", () => ({ getStringAsync: jest.fn(), setStringAsync: jest.fn(async () => true) }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const inviteUrl = `${SERVER_URL}/join/K7MQ4X`;
const group = {
  id: "group-1",
  name: "Maple Street",
  requireApproval: true,
  inviteCode: "K7MQ4X",
  inviteUrl,
  codeExpiresAt: "2199-01-01T00:00:00Z",
};

test("creating a group leads to its invite code", async () => {
  const groups = [];
  const answers = {
    "GET /groups": () => ({ groups: [...groups] }),
    "GET /groups/group-1": { group },
    "POST /groups": () => {
      groups.push(myGroup());
      return { group, membership: myGroup().membership };
    },
  };
  await openApp({ link: "lullakin://new-group", answers });
  fireEvent.changeText(await screen.findByLabelText("Group name"), "Maple Street");
  await press("Create group");
  expect(await screen.findByLabelText("Invite code: K, 7, M, Q, 4, X")).toBeVisible();
});

describe("when the refetch after a change fails", () => {
  const serverError = { status: 500, error: { code: "SERVER_FAULT", message: "Something went wrong" } };
  const respondOnce = (body) => jest.fn().mockReturnValueOnce(body).mockReturnValue(serverError);

  it("a second group opens with its own code, not the first group's", async () => {
    const answers = {
      "GET /groups": respondOnce({ groups: [myGroup()] }),
      "GET /groups/group-1": { group },
      "GET /groups/group-2": serverError,
      "POST /groups": {
        group: { ...group, id: "group-2", name: "Cabin", inviteCode: "B2CD3E" },
        membership: myGroup({ groupId: "group-2" }).membership,
      },
    };
    await openApp({ link: "lullakin://new-group", answers });
    fireEvent.changeText(await screen.findByLabelText("Group name"), "Cabin");
    await press("Create group");
    expect(await screen.findByLabelText("Invite code: B, 2, C, D, 3, E")).toBeVisible();
  });

  it("a replaced code gives way to the new one", async () => {
    const answers = {
      "GET /groups/group-1": respondOnce({ group: { ...group, codeExpiresAt: "2001-01-01T00:00:00Z" } }),
      "POST /groups/group-1/invite-code": { group: { ...group, inviteCode: "B2CD3E" } },
    };
    await openApp({ link: "lullakin://invite", answers });
    await press("Make a new code");
    expect(await screen.findByLabelText("Invite code: B, 2, C, D, 3, E")).toBeVisible();
  });

  it("a join request leads to its waiting screen", async () => {
    const preview = { groupName: "Maple Street", invitedBy: "Sam", memberCount: 4, requireApproval: true };
    const { membership } = myGroup({ role: "babysitter", status: "pending", requestedAt: "2027-01-01T00:00:00Z" });
    const answers = {
      "GET /groups": respondOnce({ groups: [] }),
      "POST /groups/join/preview": { preview },
      "POST /groups/join": { membership },
    };
    await openApp({ link: inviteUrl, answers });
    await press("Ask to join");
    expect(await screen.findByText("Waiting for approval")).toBeVisible();
  });
});

test("joining with a pasted link leads to the waiting screen", async () => {
  const groups = [];
  const pendingGroup = myGroup({ role: "babysitter", status: "pending" });
  const preview = { groupName: "Maple Street", invitedBy: "Sam", memberCount: 4, requireApproval: true };
  const answers = {
    "GET /groups": () => ({ groups: [...groups] }),
    "POST /groups/join/preview": { preview },
    "POST /groups/join": () => {
      groups.push(pendingGroup);
      return { membership: pendingGroup.membership };
    },
  };
  jest.mocked(getStringAsync).mockResolvedValue(inviteUrl);
  await openApp({ link: "lullakin://join", answers });
  await press("Paste");
  await press("Continue");
  await press("Ask to join");
  expect(await screen.findByRole("button", { name: /Withdraw/ })).toBeVisible();
});

test("Copy code puts the bare code on the clipboard", async () => {
  await openApp({ link: "lullakin://invite", answers: { "GET /groups/group-1": { group } } });
  await press("Copy code");
  expect(setStringAsync).toHaveBeenCalledWith("K7MQ4X");
});

test("sharePng hands the decoded image to the share sheet as a file", async () => {
  await sharePng(btoa("image bytes"), "invite.png");
  const [uri] = jest.mocked(shareAsync).mock.lastCall;
  expect(new File(uri).textSync()).toBe("image bytes");
});

describe("the scanner", () => {
  async function renderScanner({ granted }) {
    const onCode = jest.fn();
    installParts({ serverUrl: SERVER_URL });
    jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue({ granted });
    render(<Scanner onCode={onCode} />);
    await act(async () => {});
    return onCode;
  }

  it("reports a code once, although the camera reports it on every frame", async () => {
    const onCode = await renderScanner({ granted: true });
    const camera = screen.UNSAFE_getByType("CameraView");
    fireEvent(camera, "barcodeScanned", { data: inviteUrl });
    fireEvent(camera, "barcodeScanned", { data: inviteUrl });
    expect(onCode.mock.calls).toEqual([["K7MQ4X"]]);
  });

  it("shows a hint when camera permission is denied", async () => {
    await renderScanner({ granted: false });
    expect(screen.getByText("The camera is off")).toBeVisible();
  });
});

test("Share invite passes the link to the share sheet", async () => {
  const shareSpy = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await openApp({ link: "lullakin://invite", answers: { "GET /groups/group-1": { group } } });
  await press("Share invite");
  expect(shareSpy).toHaveBeenCalledWith({ message: expect.stringContaining(inviteUrl) });
});
