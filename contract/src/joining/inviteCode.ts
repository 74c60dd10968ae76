import { DAY_MS } from "../limits";

export const INVITE_ALPHABET = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789";
export const INVITE_CODE_LENGTH = 6;
export const INVITE_LIFETIME_MS = 7 * DAY_MS;

export const CODE_PROBLEMS = {
  length: "An invite code has 6 characters",
  lookalike: "Invite codes never contain I, O, 0 or 1. Look at that character again",
  alphabet: "An invite code has only the letters A to Z and the digits 2 to 9",
  absent: "There is no invite code in that text. Type its 6 characters",
  several: "That text holds more than one possible code. Type only its 6 characters",
} as const;

export type CodeProblem = keyof typeof CODE_PROBLEMS;
export type CodeReading = { code: string; problem?: undefined } | { code?: undefined; problem: CodeProblem };

// What a Cyrillic, Greek, Arabic or Persian keyboard offers for the characters on the invite.
const TWINS = "АВЕКМНРСТУХавекмнрстухΑΒΕΖΗΚΜΝΡΤΥΧ٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹";
const LATIN = "ABEKMHPCTYXabekmhpctyxABEZHKMNPTYX01234567890123456789";
const SEPARATORS = /[\s\p{P}`~<>−ー]/gu;
const IN_LINK = /(?:\/|%2F)join(?:\/|%2F)([a-z\d]{3}-?[a-z\d]*)/gi;
// A lookahead, so that candidates may overlap: in "USE K7M Q4X" neither pair may hide the other.
const IN_SENTENCE = /(?:^|[\s:*_"'“‘«(])(?=([a-z\d]{3}[ \p{Pd}]?[a-z\d]{3})(?:$|[\s.,!?*_"'”’»)]))/giu;

function plainText(text: string): string {
  return text
    .normalize("NFKC")
    .replace(/[\p{Cf}\ufe0f\u20e3]/gu, "")
    .replace(/[\u0370-\u06ff]/g, (character) => LATIN[TWINS.indexOf(character)] ?? character);
}

/** The characters of a code as far as they have been typed, for drawing them. */
export function typedCharacters(text: string): string[] {
  return [...plainText(text).replace(SEPARATORS, "").toUpperCase()];
}

function judge(characters: string[]): CodeReading {
  if (characters.length > INVITE_CODE_LENGTH) return { problem: "length" };
  if (characters.some((character) => "IO01".includes(character))) return { problem: "lookalike" };
  if (characters.some((character) => !INVITE_ALPHABET.includes(character))) return { problem: "alphabet" };
  return characters.length === INVITE_CODE_LENGTH ? { code: characters.join("") } : { problem: "length" };
}

/** Ordinary words have no digit and are not in capitals; the halves of a split code are in one case. */
function standsOut(candidate: string): boolean {
  if (candidate === candidate.toUpperCase()) return true;
  return /\d/.test(candidate) && (candidate.length === INVITE_CODE_LENGTH || candidate === candidate.toLowerCase());
}

function searchSentence(sentence: string): CodeReading {
  const candidates = [...sentence.matchAll(IN_SENTENCE)].map(([, candidate = ""]) => candidate).filter(standsOut);
  const readings = candidates.map((candidate) => judge(typedCharacters(candidate)));
  const [code, ...others] = new Set(readings.flatMap((reading) => reading.code ?? []));
  if (others.length > 0) return { problem: "several" };
  return code ? { code } : (readings[0] ?? { problem: "absent" });
}

/** Reads a code however it was typed or pasted: bare, spaced, as a link, or inside a whole message. */
export function readInviteCode(text: string): CodeReading {
  const plain = plainText(text);
  // The last link, because the group's name comes first in a shared message and could imitate one.
  const linked = [...plain.matchAll(IN_LINK)].at(-1)?.[1];
  if (linked) return judge(typedCharacters(linked));
  const characters = typedCharacters(plain);
  return characters.length <= INVITE_CODE_LENGTH + 2 ? judge(characters) : searchSentence(plain);
}

/** "K7M Q4X": easier to read aloud and to copy by hand. */
export function spacedCode(code: string): string {
  return `${code.slice(0, 3)} ${code.slice(3)}`;
}
