import { screen } from "@testing-library/react-native";
import { useKnownEntitlement } from "../src/stores/tier";
import { myGroup, openApp, press } from "./support/app";

const free = async () => ({ isPro: false });
const openPro = (billing) =>
  openApp({ link: "lullakin://settings/subscription", parts: { billing: { getEntitlement: free, ...billing } } });

beforeEach(() => useKnownEntitlement.setState({ known: null }));

describe("Settings", () => {
  it.each([
    ["with no group", []],
    ["who is waiting", [myGroup({ status: "pending", requestedAt: "2027-01-01T00:00:00Z" })]],
  ])("offers someone %s the account's settings, and nothing to leave", async (_who, groups) => {
    await openApp({ link: "lullakin://settings", answers: { "GET /groups": { groups } } });
    expect(await screen.findByRole("button", { name: "Delete account" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Sign out" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /Leave group|Delete group/ })).toBeNull();
  });
});

describe("the checkout", () => {
  it("shows a failed purchase, stays on offer after a cancelled one, and then sells", async () => {
    const buy = jest.fn().mockRejectedValueOnce(new Error("Declined")).mockImplementationOnce(free);
    await openPro({ buy: buy.mockResolvedValue({ isPro: true }) });
    await press("Buy Lullakin Pro");
    expect(await screen.findByText("Something went wrong. Try again.")).toBeOnTheScreen();
    await press("Buy Lullakin Pro");
    await screen.findByRole("button", { name: "Buy Lullakin Pro", disabled: false });
    await press("Buy Lullakin Pro");
    expect(await screen.findByText("You have Lullakin Pro")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Buy Lullakin Pro" })).toBeNull();
  });

  it("says so when there is nothing to restore", async () => {
    await openPro({ restore: free });
    await press("Restore purchase");
    expect(await screen.findByText("No purchase was found for this account.")).toBeOnTheScreen();
  });
});
