import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as sockets from "../src/api/socket";
import { clockLabel } from "../src/utils/time";
import { NORA, openApp, press } from "./support/app";

const thread = { id: "group-1", groupId: "group-1", assignment: null };
const SENT_AT = "2027-01-02T12:00:00Z";
const MIA = { id: "user-mia", displayName: "Mia", photoUrl: null };

function buildMessage(seq, body, author = MIA, clientId = `client-${seq}`) {
  const identifiers = { id: `message-${seq}`, groupId: thread.id, threadId: thread.id, seq, sentAt: SENT_AT };
  return { ...identifiers, authorId: author.id, author, body, clientId };
}

async function openThread(messages) {
  const prepare = jest.spyOn(sockets, "prepareSocket");
  await openApp({
    link: "lullakin://chat/group-1",
    answers: { "GET /threads/group-1/messages": () => ({ thread, messages: [...messages], nextCursor: null }) },
  });
  await screen.findByText(messages[0].body, {}, { timeout: 15_000 });
  const socket = Object.assign(prepare.mock.results.at(-1).value, {
    connected: true,
    emit: jest.fn(),
    disconnect() {},
  });
  return {
    sends: () => socket.emit.mock.calls.filter(([event]) => event === "message:send").map(([, payload]) => payload),
    hear: (event, payload) => act(async () => [...socket.listeners(event)].forEach((listener) => listener(payload))),
  };
}

describe("a thread on a phone", () => {
  it("shows why a message was refused, retries it under the same clientId and keeps it in view throughout", async () => {
    const storedMessages = [buildMessage(1, "All well?")];
    const { sends, hear } = await openThread(storedMessages);
    await act(async () => fireEvent.changeText(screen.getByLabelText("Message"), " Yes \n"));
    await press("Send");
    await screen.findByText("Sending…");
    const [{ clientId }] = sends();

    await hear("chat:error", { clientId, error: { code: "INVALID_INPUT", message: "The server’s reason" } });
    expect(screen.getByText(/The server’s reason/)).toBeTruthy();
    await press("Retry");
    expect(sends()).toEqual(Array(2).fill({ clientId, threadId: thread.id, body: "Yes" }));

    storedMessages.unshift(buildMessage(2, "Yes", NORA, clientId));
    await hear("message:ack", { clientId, id: "message-2" });
    expect([screen.queryByText("Sending…"), screen.getAllByText("Yes").length]).toEqual([null, 1]);
    await hear("message:new", storedMessages[0]);
    await waitFor(() => expect(screen.getAllByText(clockLabel(SENT_AT))).toHaveLength(2));
    expect(screen.getAllByText("Yes")).toHaveLength(1);
  });

  it("renames a deleted account's messages on the server's signal", async () => {
    const stored = [buildMessage(1, "Goodbye")];
    const { hear } = await openThread(stored);
    stored[0] = buildMessage(1, "Goodbye", { ...MIA, displayName: "Former member" });
    await hear("changed", { groupId: thread.groupId, topics: ["chat"] });
    expect(await screen.findByText("Former member")).toBeTruthy();
    expect(screen.queryByText("Mia")).toBeNull();
  });
});
