export interface Palette {
  page: string;
  card: string;
  well: string;
  hairline: string;
  outline: string;
  text: string;
  soft: string;
  softTint: string;
  brand: string;
  brandTint: string;
  onBrand: string;
  good: string;
  goodTint: string;
  warning: string;
  warningTint: string;
  danger: string;
  dangerTint: string;
}

/** A text colour that has a tint to stand on. */
export type Tone = "brand" | "good" | "warning" | "danger" | "soft";

export const SCRIM = "rgba(16, 15, 26, 0.6)";
export const DUSK_GRADIENT = ["#4B42D6", "#8B5CF6"] as const;

export const dayPalette: Palette = {
  page: "#F8F7FC",
  card: "#FFFFFF",
  well: "#EFEEF7",
  hairline: "#E4E2EF",
  outline: "#85839B",
  text: "#17152B",
  soft: "#5D5B73",
  softTint: "#EFEEF7",
  brand: "#4B42D6",
  brandTint: "#ECEBFD",
  onBrand: "#FFFFFF",
  good: "#166534",
  goodTint: "#E5F6EB",
  warning: "#8F4209",
  warningTint: "#FDF1DC",
  danger: "#B42318",
  dangerTint: "#FDECEA",
};

export const nightPalette: Palette = {
  page: "#100F1A",
  card: "#1B1A29",
  well: "#252438",
  hairline: "#302F45",
  outline: "#7C7A96",
  text: "#F4F3FA",
  soft: "#ADABC2",
  softTint: "#252438",
  brand: "#A19CFA",
  brandTint: "#2A2757",
  onBrand: "#100F1A",
  good: "#5FD98C",
  goodTint: "#143322",
  warning: "#F7C04A",
  warningTint: "#3A2D12",
  danger: "#FA8F86",
  dangerTint: "#3E1D1C",
};
