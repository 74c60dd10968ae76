import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Camera } from "expo-camera";
import { getStringAsync, setStringAsync } from "expo-clipboard";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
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
      return { group };
    },
  };
  await openApp({ link: "lullakin://new-group", answers });
  fireEvent.changeText(await screen.findByLabelText("Group name"), "Maple Street");
  await press("Create group");
  expect(await screen.findByLabelText("Invite code: K, 7, M, Q, 4, X")).toBeVisible();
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
