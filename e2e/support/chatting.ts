import { expect, type Page } from "@playwright/test";
import { io } from "socket.io-client";
import { say } from "../../backend/tests/support/chatting";
import { field, press } from "./screen";

export async function sendMessage(page: Page, text: string) {
  await field(page, "Message").fill(text);
  await press(page, "Send");
  await expect(field(page, "Message")).toHaveValue("");
}

export function bubble(page: Page, text: string) {
  return page.getByRole("group", { name: "Messages" }).getByText(text, { exact: true });
}

/** Sends messages as someone who has no page open. */
export async function sendAs(stack, { token }, threadId: string, bodies: string[]) {
  const socket = io(stack.url, { auth: { token }, transports: ["websocket"], forceNew: true });
  for (const body of bodies) expect(await say(socket, threadId, body)).toHaveProperty("id");
  socket.close();
}

export async function storedMessages(reader, threadId: string) {
  return (await reader.api("GET", `/threads/${threadId}/messages`)).messages.map(({ body }) => body).reverse();
}
