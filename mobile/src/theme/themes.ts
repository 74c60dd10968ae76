import type { ThemeId } from "@lullakin/contract";
import { DUSK_GRADIENT, dayPalette, nightPalette, type Palette } from "./palettes";

type Gradient = readonly [string, string];

export interface Look {
  colors: Palette;
  /** Too vivid to carry text. */
  gradient: Gradient;
  /** A paid theme's gentle gradient behind the top of each screen. Any text colour can stand on it. */
  wash?: Gradient;
  isDark: boolean;
}

export interface Theme {
  light: Look;
  dark: Look;
}

/** Text and status colours are the same in every theme, so that a status never changes its meaning. */
type Recolouring = Pick<Palette, "page" | "card" | "well" | "hairline" | "brand" | "brandTint"> & { wash: Gradient };

function recolour(base: Palette, { wash, ...colors }: Recolouring): Pick<Look, "colors" | "wash"> {
  return { colors: { ...base, ...colors, softTint: colors.well }, wash };
}

function paidTheme({ gradient, day, night }: { gradient: Gradient; day: Recolouring; night: Recolouring }): Theme {
  return {
    light: { ...recolour(dayPalette, day), gradient, isDark: false },
    dark: { ...recolour(nightPalette, night), gradient, isDark: true },
  };
}

export const THEMES: Record<ThemeId, Theme> = {
  default: {
    light: { colors: dayPalette, gradient: DUSK_GRADIENT, isDark: false },
    dark: { colors: nightPalette, gradient: DUSK_GRADIENT, isDark: true },
  },
  sunset: paidTheme({
    gradient: ["#F9803C", "#C0267E"],
    day: {
      page: "#FDF7F6",
      card: "#FFFFFF",
      well: "#F8ECEC",
      hairline: "#F0DEDF",
      brand: "#A81868",
      brandTint: "#FCE7F1",
      wash: ["#FFDDBF", "#FDDFEA"],
    },
    night: {
      page: "#180E14",
      card: "#261820",
      well: "#33212B",
      hairline: "#432C39",
      brand: "#F99BC8",
      brandTint: "#4A1C36",
      wash: ["#51250F", "#3D1230"],
    },
  }),
  lagoon: paidTheme({
    gradient: ["#14B8A6", "#0B66C3"],
    day: {
      page: "#F4F9FB",
      card: "#FFFFFF",
      well: "#E7F1F5",
      hairline: "#D7E6EC",
      brand: "#075E8C",
      brandTint: "#DFF1FB",
      wash: ["#BDF0E7", "#D3EAFC"],
    },
    night: {
      page: "#09131A",
      card: "#12212B",
      well: "#1A2D39",
      hairline: "#253B49",
      brand: "#6CCBF5",
      brandTint: "#11384D",
      wash: ["#073D39", "#0A2A48"],
    },
  }),
  meadow: paidTheme({
    gradient: ["#C2B818", "#26873F"],
    day: {
      page: "#F8FAF2",
      card: "#FFFFFF",
      well: "#EDF2E3",
      hairline: "#DFE6D1",
      brand: "#43610F",
      brandTint: "#EBF4D3",
      wash: ["#F7EFB0", "#DAF0CB"],
    },
    night: {
      page: "#0F130B",
      card: "#1A2114",
      well: "#242D1C",
      hairline: "#313C27",
      brand: "#BBDB6E",
      brandTint: "#2D3B13",
      wash: ["#39350A", "#153014"],
    },
  }),
};
