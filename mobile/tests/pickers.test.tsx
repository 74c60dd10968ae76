import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Settings } from "luxon";
import { NativeModules, Platform } from "react-native";
import { DateTimeField } from "../src/components/DateTimeField";
import { PastDateField } from "../src/components/PastDateField";
import { press } from "./support/app";

/** Picks a moment, or backs out if there is none. Answers with what the native picker was opened with. */
async function pick(control, moment) {
  const timestamp = Date.parse(moment);
  if (Platform.OS === "android") {
    let opened;
    for (const [mode, dialog] of Object.entries({
      date: NativeModules.RNCDatePicker,
      time: NativeModules.RNCTimePicker,
    })) {
      dialog.open.mockImplementation(async ({ value, maximumDate }) => {
        opened = { mode, at: value, maximumDate };
        return moment ? { action: `${mode}SetAction`, timestamp, utcOffset: 0 } : { action: "dismissedAction" };
      });
    }
    await press(control);
    return opened;
  }
  await press(control);
  const picker = screen.UNSAFE_getByType("RNDateTimePicker");
  const { mode, date, maximumDate } = picker.props;
  await act(async () => fireEvent(picker, "change", { nativeEvent: { timestamp: timestamp || 1, utcOffset: 0 } }));
  await press(moment ? "OK" : "Cancel");
  return { mode, at: date, maximumDate };
}

afterEach(() => {
  Settings.defaultZone = "system";
});

describe("the date and time field", () => {
  const value = new Date("2026-10-24T20:00:41+02:00");
  const onChange = jest.fn();
  beforeEach(async () => {
    Settings.defaultZone = "Europe/Oslo";
    onChange.mockClear();
    render(<DateTimeField label="Start" value={value} onChange={onChange} />);
    await act(async () => {});
  });

  it("keeps the time on the clock when the day changes, also past the end of summer time", async () => {
    const opened = await pick(/^Start, date: Sat,? 24 Oct/, "2026-10-26T00:00+01:00");
    expect(opened).toMatchObject({ mode: "date", at: value.getTime() });
    expect(onChange.mock.calls).toEqual([[new Date("2026-10-26T20:00+01:00")]]);
  });

  it("keeps the day when the time changes", async () => {
    const opened = await pick("Start, time: 20:00", "2026-10-24T00:15:41+02:00");
    expect(opened).toMatchObject({ mode: "time", at: value.getTime() });
    expect(onChange.mock.calls).toEqual([[new Date("2026-10-24T00:15+02:00")]]);
  });

  it("changes nothing when the picker is cancelled", async () => {
    await pick("Start, time: 20:00", null);
    expect(onChange).not.toHaveBeenCalled();
  });
});

describe("the birth date field", () => {
  it.each([
    ["Pacific/Pago_Pago", "2024-04-04T23:30-11:00"],
    ["Pacific/Kiritimati", "2024-04-04T00:30+14:00"],
  ])("gives the day that was picked in %s, and offers no later day than today", async (zone, moment) => {
    Settings.defaultZone = zone;
    const onChange = jest.fn();
    render(<PastDateField label="Birth date" value={null} onChange={onChange} />);
    const { maximumDate } = await pick("Birth date: Choose a date", moment);
    expect(onChange.mock.calls).toEqual([["2024-04-04"]]);
    expect(maximumDate).toBeLessThan(Date.now() + 25 * 3600_000);
  });

  it("can be emptied again", async () => {
    const onChange = jest.fn();
    render(<PastDateField label="Birth date" value="2024-04-04" onChange={onChange} />);
    await press("Clear: Birth date");
    expect(onChange.mock.calls).toEqual([[null]]);
  });
});
