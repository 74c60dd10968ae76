import { countCharacters, spacedCode } from "@lullakin/contract";
import type { ReactNode, Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { G, Rect, Text } from "react-native-svg";
import { dayPalette } from "../../theme/palettes";
import { EXPORT_SCALE } from "../../utils/share";
import type { Invite } from "./invite";
import { InviteQr } from "./InviteQr";

const WIDTH = 360;
const HEIGHT = 524;
const MIDDLE = WIDTH / 2;
const QR_SIZE = 280;

/** The card that Share QR sends, drawn out of sight. */
export function InviteImage({ invite, ref }: { invite: Invite; ref: Ref<Svg> }): ReactNode {
  const { t } = useTranslation("joining");
  const { brand, onBrand, card, text, soft } = dayPalette;
  // SVG text does not wrap, so a long name gets smaller letters.
  const nameSize = Math.min(
    28,
    (WIDTH - 24) / (countCharacters(invite.name) * (/^[ -\u052f]*$/.test(invite.name) ? 0.65 : 1)),
  );
  return (
    <View aria-hidden style={styles.outOfSight}>
      <Svg
        ref={ref}
        width={WIDTH * EXPORT_SCALE}
        height={HEIGHT * EXPORT_SCALE}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        style={styles.whole}
      >
        <Rect width={WIDTH} height={HEIGHT} fill={card} />
        <Rect width={WIDTH} height={100} fill={brand} />
        <G transform={`translate(${MIDDLE - QR_SIZE / 2} 104)`}>
          <InviteQr link={invite.link} size={QR_SIZE} />
        </G>
        <G fontFamily="Arial" textAnchor="middle">
          <Text x={MIDDLE} y={36} fontSize={14} fill={onBrand}>
            {t("invite.cardLead")}
          </Text>
          <Text x={MIDDLE} y={72} fontSize={nameSize} fontWeight="bold" fill={onBrand}>
            {invite.name}
          </Text>
          <Text x={MIDDLE} y={396} fontSize={14} fill={soft}>
            {t("invite.cardHint")}
          </Text>
          <Text x={MIDDLE} y={444} fontSize={42} fontWeight="bold" fill={text}>
            {spacedCode(invite.code)}
          </Text>
          <Text x={MIDDLE} y={472} fontSize={16} fontWeight="bold" fill={brand}>
            {t("invite.cardAddress", { host: new URL(invite.link).host })}
          </Text>
          <Text x={MIDDLE} y={502} fontSize={14} fill={soft}>
            {t("invite.until", { ...invite })}
          </Text>
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // Android exports a drawing only after it has been painted, which a view off the screen never is.
  outOfSight: { position: "absolute", width: 1, height: 1, overflow: "hidden", opacity: 0.01 },
  whole: { flexShrink: 0 },
});
