import type { CareType } from "@lullakin/contract";
import type { IconName } from "../../components/Icon";

export const CARE_ICONS: Record<CareType, IconName> = {
  diaper: "water-outline",
  sleep: "moon-outline",
  wake: "sunny-outline",
};
