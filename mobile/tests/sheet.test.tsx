import { fireEvent, render, screen } from "@testing-library/react-native";
import { Keyboard, Modal, Platform } from "react-native";
import { Sheet } from "../src/components/Sheet";

test("opening a sheet dismisses the keyboard", () => {
  const dismiss = jest.spyOn(Keyboard, "dismiss");
  render(<Sheet title="Discard?" onClose={jest.fn()} />);
  expect(dismiss).toHaveBeenCalledTimes(1);
});

test("VoiceOver's escape gesture or Android's back button closes a sheet", () => {
  const onClose = jest.fn();
  render(<Sheet title="Discard?" onClose={onClose} />);
  fireEvent(screen.getByText("Discard?"), Platform.OS === "ios" ? "accessibilityEscape" : "requestClose");
  expect(onClose).toHaveBeenCalledTimes(1);
});

test("a sheet is a Modal only on Android, since iOS cannot present two at once", () => {
  render(<Sheet title="Discard?" onClose={jest.fn()} />);
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(Platform.OS === "ios" ? 0 : 1);
});
