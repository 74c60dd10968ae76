import type { Role } from "@lullakin/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "../../components/Badge";
import type { Tone } from "../../theme/palettes";

export const ROLE_TONES: Record<Role, Tone> = { guardian: "good", babysitter: "brand" };

export function RoleBadge({ role }: { role: Role }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`roles.${role}`)} tone={ROLE_TONES[role]} />;
}
