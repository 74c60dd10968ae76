import type { ReactNode } from "react";
import { DateInput } from "./DateInput.web";
import type { PastDateFieldProps } from "./PastDateField";

export function PastDateField({ value, onChange, ...frame }: PastDateFieldProps): ReactNode {
  return <DateInput {...frame} type="date" text={value ?? ""} onType={(text) => onChange(text || null)} />;
}
