import { spacedCode } from "@lullakin/contract";
import { setStringAsync } from "expo-clipboard";
import { useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type Svg from "react-native-svg";
import { Badge } from "../../components/Badge";
import { Button, ButtonRow } from "../../components/Button";
import { Card } from "../../components/Card";
import { Column } from "../../components/Layout";
import { Words } from "../../components/Words";
import { toast } from "../../stores/prompts";
import { corner, space } from "../../theme/scales";
import { sharePng, shareText } from "../../utils/share";
import type { Invite } from "./invite";
import { InviteImage } from "./InviteImage";
import { InviteQr } from "./InviteQr";

const MAX_QR_SIZE = 224;
/** The screen's padding and the card's, on both sides. */
const HORIZONTAL_PADDING = 4 * space.lg;

export function InviteSharing({ invite }: { invite: Invite }): ReactNode {
  const { t } = useTranslation("joining");
  const image = useRef<Svg>(null);
  const qrSize = Math.min(MAX_QR_SIZE, useWindowDimensions().width - HORIZONTAL_PADDING);
  const { code, link, left } = invite;

  async function shareMessage(): Promise<void> {
    if ((await shareText(t("invite.message", { ...invite }))) === "copied") toast(t("invite.messageCopied"));
  }

  async function copyCode(): Promise<void> {
    if (!(await setStringAsync(code))) throw new Error("The clipboard refused the code");
    toast(t("invite.copied"));
  }

  async function shareImage(): Promise<void> {
    const base64 = await new Promise<string>((resolve) => image.current?.toDataURL(resolve));
    await sharePng(base64, "lullakin-invite.png");
  }

  return (
    <>
      <Card style={styles.card}>
        <View accessible role="img" aria-label={t("invite.qr")} style={styles.qr}>
          <InviteQr link={link} size={qrSize} />
        </View>
        <View accessible role="img" aria-label={t("invite.spelled", { characters: [...code].join(", ") })}>
          <Words size="title" centered selectable maxFontSizeMultiplier={1.5} style={styles.code}>
            {spacedCode(code)}
          </Words>
        </View>
        <Badge
          tone={left.unit === "days" ? "good" : "warning"}
          label={t(`invite.${left.unit}`, { count: left.count })}
        />
        <Words size="caption" color="soft" centered>
          {t("invite.until", { ...invite })}
        </Words>
      </Card>
      <Button icon="share-outline" label={t("invite.share")} onPress={shareMessage} />
      <Column>
        <InviteImage ref={image} invite={invite} />
        <ButtonRow>
          <Button kind="secondary" icon="copy-outline" label={t("invite.copy")} onPress={copyCode} />
          <Button kind="secondary" icon="qr-code-outline" label={t("invite.shareQr")} onPress={shareImage} />
        </ButtonRow>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center" },
  qr: { borderRadius: corner.sm, overflow: "hidden" },
  code: { fontSize: 38, lineHeight: 44, letterSpacing: 4 },
});
