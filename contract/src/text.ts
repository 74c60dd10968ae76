import { countGraphemes, splitGraphemes } from "unicode-segmenter/grapheme";
import { z } from "zod";

// The longest emoji sequences take 15 UTF-16 units; more than that per character is stacked accents.
const MAX_UNITS_PER_CHARACTER = 16;
const INVISIBLE_ONLY = /^[\s\p{Cc}\p{Cf}\u115f\u1160\u2800\u3164\uffa0]*$/u;
const LONE_SURROGATE = /\p{Cs}/u;

export function countCharacters(text: string): number {
  return countGraphemes(text);
}

export function firstCharacter(text: string): string {
  const [first = ""] = splitGraphemes(text);
  return first;
}

/** Any string that PostgreSQL can store unchanged. */
export function storableText(label: string): z.ZodString {
  return z
    .string({ error: ({ input }) => (input === undefined ? `${label} is required` : `${label} must be text`) })
    .refine((text) => !text.includes("\0"), `${label} cannot contain a NUL character`)
    .refine((text) => !LONE_SURROGATE.test(text), `${label} contains a broken character`);
}

interface TextRule {
  label: string;
  max: number;
  multiline?: boolean;
}

/** Text that a person typed or pasted, tidied. It may be empty. */
export function typedText({ label, max, multiline = false }: TextRule): z.ZodString {
  return storableText(label)
    .overwrite((text) => (multiline ? text.replace(/\r\n?/g, "\n") : text.replace(/\s+/g, " ")).trim())
    .refine(
      (text) => text.length <= max || (text.length <= max * MAX_UNITS_PER_CHARACTER && countCharacters(text) <= max),
      `${label} can be at most ${max} characters`,
    );
}

export function requiredText(rule: TextRule): z.ZodString {
  return typedText(rule).refine((text) => !INVISIBLE_ONLY.test(text), `${rule.label} cannot be blank`);
}

/** Blank text reads as null. A missing field stays undefined, so that a PATCH leaves it alone. */
export function optionalText(rule: TextRule): z.ZodOptional<z.ZodType<string | null, string | null>> {
  return typedText(rule)
    .transform((text) => text || null)
    .nullable()
    .optional();
}
