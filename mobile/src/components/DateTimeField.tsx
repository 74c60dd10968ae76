import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { clockLabel, localTime, shortDateLabel } from "../utils/time";
import { FieldFrame, type FieldFrameProps } from "./Field";
import { Row } from "./Layout";
import { PickerButton } from "./PickerButton";

export interface DateTimeFieldProps extends FieldFrameProps {
  value: Date;
  /** In a browser, a half-typed value arrives as an invalid Date. */
  onChange: (date: Date) => void;
}

export function DateTimeField({ value, onChange, ...frame }: DateTimeFieldProps): ReactNode {
  const { t } = useTranslation("calendar");
  const { label, error } = frame;

  function combine(date: Date, clock: Date): void {
    const { hour, minute } = localTime(clock);
    onChange(localTime(date).set({ hour, minute, second: 0, millisecond: 0 }).toJSDate());
  }

  return (
    <FieldFrame {...frame}>
      <Row wrap gap="sm">
        <PickerButton
          mode="date"
          label={t("picker.date", { label })}
          text={shortDateLabel(value, "short")}
          value={value}
          invalid={Boolean(error)}
          onPick={(date) => combine(date, value)}
        />
        <PickerButton
          mode="time"
          label={t("picker.time", { label })}
          text={clockLabel(value)}
          value={value}
          invalid={Boolean(error)}
          onPick={(clock) => combine(value, clock)}
        />
      </Row>
    </FieldFrame>
  );
}
