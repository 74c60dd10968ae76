import { test as base, expect, type BrowserContextOptions, type Page } from "@playwright/test";
import { Stack } from "./stack";
import { buildStorageState } from "./storageState";

type OpenPhone = (
  person: Awaited<ReturnType<Stack["signUp"]>> | null,
  path?: string,
  options?: BrowserContextOptions,
) => Promise<Page>;

// Chromium itself reports every refused or failed request on the console.
const NETWORK_NOISE = /^Failed to load resource|^WebSocket connection to/;

export const test = base.extend<{ phone: OpenPhone }, { stack: Stack }>({
  stack: [
    async ({ browserName: _browserName }, use) => {
      const stack = new Stack();
      await stack.start();
      await use(stack);
      await stack.stop();
    },
    { scope: "worker" },
  ],

  /** Opens the app on a phone of its own, signed in or not. A console error or an outside request fails the test. */
  phone: async ({ browser, stack }, use) => {
    const contexts = [];
    const complaints = [];
    await use(async (person, path = "/", options = {}) => {
      const baseURL = options.baseURL ?? stack.url;
      const context = await browser.newContext({
        baseURL,
        storageState: person ? buildStorageState(baseURL, person) : undefined,
        ...options,
      });
      contexts.push(context);
      context.on("weberror", (error) => complaints.push(error.error().stack || error.error().message));
      context.on("console", (line) => {
        if (["error", "warning"].includes(line.type()) && !NETWORK_NOISE.test(line.text()))
          complaints.push(line.text());
      });
      context.on("request", (request) => {
        if (/^https?:\/\/(?!127\.0\.0\.1|localhost)/.test(request.url()))
          complaints.push(`Outside request: ${request.url()}`);
      });
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(complaints).toEqual([]);
  },
});

export { expect };
