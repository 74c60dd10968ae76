import { renderAsync, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { Field } from "../src/components/Field";
import { ToggleRow } from "../src/components/ListRow";
import { Notice } from "../src/components/Notice";

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
beforeEach(() => announce.mockClear());

test("a notice is announced", async () => {
  await renderAsync(<Notice tone="danger" lead="Code expired." text="Ask for a new one." />);
  expect(announce.mock.calls).toEqual([["Code expired. Ask for a new one."]]);
});

test("a field's error is announced once, not on each keystroke", async () => {
  await renderAsync(<Field label="Name" value="a" error="Name is too long" />);
  await screen.rerenderAsync(<Field label="Name" value="ab" error="Name is too long" />);
  expect(announce.mock.calls).toEqual([["Name is too long"]]);
});

test("a switch has its label in the prop that the native view reads", async () => {
  await renderAsync(<ToggleRow title="Reminders" value onChange={jest.fn()} />);
  expect(screen.getByLabelText("Reminders")).toHaveProp("accessibilityLabel", "Reminders");
});
