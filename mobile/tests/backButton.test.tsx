import { fireEventAsync, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import { openApp, press } from "./support/app";
import { captureListeners, emitEvent } from "./support/nativeEvents";

const backListeners = captureListeners(BackHandler);

test("the back button returns from any tab to Home", async () => {
  await openApp();
  await press("Oss", "tab");
  await press("Family", "tab");
  await emitEvent(backListeners);
  expect(screen.getByRole("tab", { name: "Home" })).toBeSelected();
});

test("the back button asks before it discards typed text", async () => {
  await openApp({ link: "lullakin://new-group" });
  await fireEventAsync.changeText(await screen.findByLabelText("Group name"), "Oak Lane");
  await emitEvent(backListeners);
  await press("Keep editing");
  expect(screen.getByLabelText("Group name")).toHaveDisplayValue("Oak Lane");
});
