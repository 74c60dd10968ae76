import { PAID_THEME_IDS, THEME_IDS } from "@lullakin/contract";
import { THEMES } from "../src/theme/themes";

const TONES = ["brand", "good", "warning", "danger", "soft"];

function luminance(hex: string) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const share = parseInt(pair, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair: string[]) {
  const lights = pair.map((hex) => luminance(hex) + 0.05);
  return Math.max(...lights) / Math.min(...lights);
}

const everyPair = (inks: string[], grounds: string[]) => inks.flatMap((ink) => grounds.map((ground) => [ink, ground]));

it("measures contrast as WCAG does", () => {
  expect(contrast("#000000", "#FFFFFF")).toBeCloseTo(21);
  expect(contrast("#767676", "#FFFFFF")).toBeCloseTo(4.54);
});

describe.each(everyPair([...THEME_IDS], ["light", "dark"]))("the %s theme, %s", (themeId, scheme) => {
  const { colors, wash = [] } = THEMES[themeId][scheme];

  it("keeps all text at 4.5:1 or more on every ground that it can stand on", () => {
    const inks = ["text", ...TONES].map((name) => colors[name]);
    const pairs = [
      ...everyPair(inks, [colors.page, colors.card, colors.well, ...wash]),
      ...TONES.flatMap((tone) => everyPair([colors[tone], colors.text, colors.soft], [colors[`${tone}Tint`]])),
      [colors.onBrand, colors.brand],
    ];
    expect(pairs.filter((pair) => contrast(...pair) < 4.5)).toEqual([]);
  });

  it("keeps the outline of a field at 3:1 or more", () => {
    const pairs = everyPair([colors.outline], [colors.page, colors.card, colors.well]);
    expect(pairs.filter((pair) => contrast(...pair) < 3)).toEqual([]);
  });

  it("has a gradient behind its screens if it is paid", () => {
    expect(new Set(wash).size).toBe(PAID_THEME_IDS.includes(themeId) ? 2 : 0);
  });
});
