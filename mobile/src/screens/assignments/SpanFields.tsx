import { movedTo, timeFault, type Span, type TimeFault } from "@lullakin/contract";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DateTimeField } from "../../components/DateTimeField";
import { useNow } from "../../hooks/useNow";
import { durationLabel } from "../../utils/time";

interface SpanDraft {
  span: Span;
  fault: TimeFault | null;
  isDirty: boolean;
  setStart: (startAt: Date) => void;
  setEnd: (endAt: Date) => void;
}

/** A start and an end being edited. The end follows the start until it is set itself. */
export function useSpanDraft(suggest: () => Span, current?: Span): SpanDraft {
  const [initial] = useState(suggest);
  const [span, setSpan] = useState(initial);
  const [endIsSet, setEndIsSet] = useState(false);
  return {
    span,
    fault: timeFault(span, useNow(), current),
    isDirty: span.startAt.getTime() !== initial.startAt.getTime() || span.endAt.getTime() !== initial.endAt.getTime(),
    setStart(startAt) {
      const endStays = endIsSet || Number.isNaN(startAt.getTime());
      setSpan(endStays ? { ...span, startAt } : movedTo(initial, startAt));
    },
    setEnd(endAt) {
      setEndIsSet(true);
      setSpan({ ...span, endAt });
    },
  };
}

export function SpanFields({ draft: { span, fault, setStart, setEnd } }: { draft: SpanDraft }): ReactNode {
  const { t } = useTranslation("assignments");
  const errors = fault && { [fault.field]: fault.message };
  const length = durationLabel(span.endAt.getTime() - span.startAt.getTime());
  return (
    <>
      <DateTimeField label={t("form.start")} value={span.startAt} onChange={setStart} error={errors?.startAt} />
      <DateTimeField
        label={t("form.end")}
        value={span.endAt}
        onChange={setEnd}
        error={errors?.endAt}
        hint={fault ? undefined : t("form.length", { length })}
      />
    </>
  );
}
