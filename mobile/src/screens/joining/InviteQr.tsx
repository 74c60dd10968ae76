import type { ReactNode } from "react";
import QRCode from "react-native-qrcode-svg";

// No invite link fits in fewer modules, so the border is never under the four that scanners need.
const FEWEST_MODULES = 25;

/** Black on white in every theme: many cameras cannot read an inverted code. */
export function InviteQr({ link, size }: { link: string; size: number }): ReactNode {
  return (
    <QRCode
      value={link}
      size={size}
      quietZone={(4 * size) / FEWEST_MODULES}
      color="#000000"
      backgroundColor="#FFFFFF"
    />
  );
}
