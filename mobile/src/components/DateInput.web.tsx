import { useLayoutEffect, useRef, type CSSProperties, type ReactNode, type SyntheticEvent } from "react";
import { useLook } from "../theme/useLook";
import { FieldFrame, inputStyle, type FieldFrameProps } from "./Field";

/** Stands for a half-typed value, which a browser does not hand over. It parses as no date. */
const INCOMPLETE = "incomplete";

// Without a limit, Chromium waits for a six-digit year before it moves on.
const LATEST = { date: "9999-12-31", "datetime-local": "9999-12-31T23:59" };

interface Props extends FieldFrameProps {
  type: keyof typeof LATEST;
  /** Undefined leaves the input as it was typed. */
  text: string | undefined;
  onType: (text: string) => void;
}

function typedText({ value, validity }: HTMLInputElement): string {
  // On its way to 2027, a year reads 0002, 0020 and 0202.
  return validity.badInput || value.startsWith("0") ? INCOMPLETE : value;
}

/** The browser's own date input. React does not control it, since writing a value wipes half-typed parts. */
export function DateInput({ type, text, onType, ...frame }: Props): ReactNode {
  const { colors, isDark } = useLook();
  const input = useRef<HTMLInputElement>(null);
  const known = useRef("");

  useLayoutEffect(() => {
    if (!input.current || text === undefined || text === known.current) return;
    input.current.value = text;
    known.current = text;
  }, [text]);

  function report({ currentTarget }: SyntheticEvent<HTMLInputElement>): void {
    const typed = typedText(currentTarget);
    if (typed === known.current) return;
    known.current = typed;
    onType(typed);
  }

  return (
    <FieldFrame {...frame}>
      <input
        ref={input}
        type={type}
        max={LATEST[type]}
        aria-label={frame.label}
        aria-invalid={Boolean(frame.error)}
        onChange={report}
        // No change event comes between empty and half-typed.
        onKeyUp={report}
        onBlur={report}
        style={{
          ...(inputStyle(colors, Boolean(frame.error)) as CSSProperties),
          appearance: "none",
          boxSizing: "border-box",
          width: "100%",
          borderStyle: "solid",
          fontFamily: "-apple-system, BlinkMacSystemFont, Segoe UI, Roboto, Helvetica, Arial, sans-serif",
          colorScheme: isDark ? "dark" : "light",
        }}
      />
    </FieldFrame>
  );
}
