import { DateTime } from "luxon";
import { useState, type ReactNode } from "react";
import { DateInput } from "./DateInput.web";
import type { DateTimeFieldProps } from "./DateTimeField";

export function DateTimeField({ value, onChange, ...frame }: DateTimeFieldProps): ReactNode {
  const [typed, setTyped] = useState("");
  // A time that the clocks skip reads as an hour later, but must not be rewritten under the cursor.
  const text =
    DateTime.fromISO(typed).toMillis() === value.getTime()
      ? typed
      : DateTime.fromJSDate(value).toISO({ includeOffset: false, precision: "minute" });

  function take(next: string): void {
    setTyped(next);
    onChange(DateTime.fromISO(next).toJSDate());
  }

  return <DateInput {...frame} type="datetime-local" text={text ?? undefined} onType={take} />;
}
