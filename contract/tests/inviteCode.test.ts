import fc from "fast-check";
import { INVITE_ALPHABET, readInviteCode, spacedCode } from "../src";

describe("reading an invite code", () => {
  it.each([
    "k7mq4x",
    " K7M-Q4X ",
    "K7M Q4X\r\n",
    "k 7 m q 4 x",
    "K7M–Q4X",
    "K7M\u00a0Q4X",
    "Ｋ７ＭＱ４Ｘ",
    "К7МQ4Х",
    "K٧MQ٤X",
    "\u202aK7M\u200bQ4X\u202c",
    "“K7MQ4X”.",
    "*K7MQ4X*",
    "https://lullakin.example/join/K7MQ4X",
    "<https://lullakin.example/join/k7mq4x/?utm_source=chat>",
    "lullakin://join/K7MQ4X",
    "https://mail.example/out?u=https%3A%2F%2Flullakin.example%2Fjoin%2FK7MQ4X&h=AT3B9Z",
    "Code: K7MQ4X",
    "Hi Mum, please use K7M Q4X, thanks!",
    "the code is k7mq4x",
    "[07/01, 18:42] Nora: Join BAKERS /join/AAAAAA on Lullakin.\n\nOpen this link: https://lullakin.example/join/K7MQ4X\n\nOr type the code K7MQ4X.",
  ])("reads %j", (text) => {
    expect(readInviteCode(text)).toEqual({ code: "K7MQ4X" });
  });

  it.each([
    ["", "length"],
    ["K7MQ4", "length"],
    ["K7MQ4XX", "length"],
    ["https://lullakin.example/join/K7MQ4XX", "length"],
    ["K7MO4X", "lookalike"],
    ["k7mi4x", "lookalike"],
    ["K10", "lookalike"],
    ["the code is K7M04X", "lookalike"],
    ["K7MØ4X", "alphabet"],
    ["please have a seat, thanks", "absent"],
    ["https://elsewhere.example/K7MQ4X", "absent"],
    ["either K7MQ4X or B2CD3E", "several"],
  ])("names what is wrong with %j", (text, problem) => {
    expect(readInviteCode(text)).toEqual({ problem });
  });

  it("reads every code in every form that the app shares", () => {
    const codes = fc.string({ unit: fc.constantFrom(...INVITE_ALPHABET), minLength: 6, maxLength: 6 });
    const property = fc.property(codes, fc.string({ unit: "grapheme" }), (code, groupName) => {
      const forms = [
        code.toLowerCase(),
        spacedCode(code),
        `Join ${groupName}: https://lullakin.example/join/${code} today`,
      ];
      for (const form of forms) expect(readInviteCode(form)).toEqual({ code });
    });
    fc.assert(property, { seed: 7, numRuns: 300 });
  });
});
