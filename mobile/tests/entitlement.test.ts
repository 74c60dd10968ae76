import { DAY_MS, HOUR_MS } from "@lullakin/contract";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { keepEntitlement, refreshEntitlement } from "../src/billing/entitlement";
import { dropSession, keepSession } from "../src/stores/session";
import { keysUnder } from "../src/stores/storage";
import { useKnownEntitlement, useTier } from "../src/stores/tier";

const nora = { id: "nora", isPro: false, themeId: "lagoon" };
const PAID = { isPro: true, themeId: "lagoon" };
const FREE = { isPro: false, themeId: "default" };
const billing = { getEntitlement: jest.fn() };
let now;

const refresh = (user = nora) => refreshEntitlement(billing, user);
const restartApp = () => useKnownEntitlement.setState({ known: null });

beforeEach(async () => {
  now = Date.parse("2030-03-04T12:00:00Z");
  jest.spyOn(Date, "now").mockImplementation(() => now);
  billing.getEntitlement.mockReset().mockResolvedValueOnce({ isPro: true }).mockResolvedValue({ isPro: false });
  await AsyncStorage.clear();
  restartApp();
  await keepSession({ token: "a-token", user: nora });
});

describe("the entitlement", () => {
  it("is trusted for 24 hours, over a restart too, and when it has ended the default theme returns", async () => {
    await refresh();
    now += DAY_MS - 1;
    restartApp();
    await refresh();
    expect(billing.getEntitlement).toHaveBeenCalledTimes(1);
    expect(useTier.getState()).toEqual(PAID);
    now += 1;
    await refresh();
    expect(useTier.getState()).toEqual(FREE);
  });

  it("stands while checks fail, and is asked for again at the next chance", async () => {
    await refresh();
    now += 40 * DAY_MS;
    restartApp();
    billing.getEntitlement.mockRejectedValueOnce(new Error("The store is down"));
    await refresh();
    expect(useTier.getState()).toEqual(PAID);
    await refresh();
    expect(useTier.getState()).toEqual(FREE);
  });

  it("is checked again when the clock has been set back", async () => {
    await refresh();
    now -= HOUR_MS;
    await refresh();
    expect(useTier.getState()).toEqual(FREE);
  });

  it("is checked again when the server's isPro changes", async () => {
    await refresh({ ...nora, isPro: true });
    await refresh();
    expect(useTier.getState()).toEqual(FREE);
  });

  it("keeps a purchase that was made during a slow check", async () => {
    billing.getEntitlement.mockReset().mockImplementation(async () => {
      await keepEntitlement(nora, { isPro: true });
      return { isPro: false };
    });
    await refresh();
    expect(useTier.getState()).toEqual(PAID);
  });

  it("does not reach the next account on the device", async () => {
    await refresh();
    await keepSession({ token: "another", user: { ...nora, id: "mia" } });
    expect(useTier.getState()).toEqual(FREE);
  });

  it("is not stored when it arrives after sign-out", async () => {
    await dropSession(null);
    await refresh();
    expect(await keysUnder("lullakin/v1/account/")).toEqual([]);
  });

  it("shows the default in place of a theme from a later release", async () => {
    await keepSession({ token: "a-token", user: { ...nora, isPro: true, themeId: "aurora" } });
    expect(useTier.getState()).toEqual({ isPro: true, themeId: "default" });
  });
});
