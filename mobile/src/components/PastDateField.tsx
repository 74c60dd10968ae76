import type { PlainDate } from "@lullakin/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useNow } from "../hooks/useNow";
import { dayOf, dayStart, plainDateLabel } from "../utils/plainDate";
import { IconButton } from "./Button";
import { FieldFrame, type FieldFrameProps } from "./Field";
import { Row } from "./Layout";
import { PickerButton } from "./PickerButton";

export interface PastDateFieldProps extends FieldFrameProps {
  value: PlainDate | null;
  /** A browser also reports a future day, and a half-typed one as text that is no date. */
  onChange: (date: PlainDate | null) => void;
}

/** A day without a time, up to today. It may be left empty. */
export function PastDateField({ value, onChange, ...frame }: PastDateFieldProps): ReactNode {
  const { t } = useTranslation("calendar");
  const { label, error } = frame;
  const today = dayOf(useNow());
  return (
    <FieldFrame {...frame}>
      <Row gap="xs">
        <PickerButton
          mode="date"
          label={label}
          text={value ? plainDateLabel(value) : t("picker.choose")}
          value={dayStart(value ?? today)
            .set({ hour: 12 })
            .toJSDate()}
          maximumDate={dayStart(today).endOf("day").toJSDate()}
          invalid={Boolean(error)}
          onPick={(date) => onChange(dayOf(date))}
        />
        {value !== null && (
          <IconButton
            label={t("picker.clear", { label })}
            icon="close-circle"
            color="soft"
            onPress={() => onChange(null)}
          />
        )}
      </Row>
    </FieldFrame>
  );
}
