import { firstCharacter, type Person } from "@lullakin/contract";
import type { ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";
import type { Tone } from "../theme/palettes";
import { corner } from "../theme/scales";
import { useLook } from "../theme/useLook";
import { PrivateImage } from "./PrivateImage";

interface Props {
  person: Omit<Person, "id">;
  size?: number;
  tone?: Tone;
}

export function Avatar({ person: { displayName, photoUrl }, size = 40, tone = "brand" }: Props): ReactNode {
  const { colors } = useLook();
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor: colors[`${tone}Tint`] }]}>
      <Text allowFontScaling={false} style={{ color: colors[tone], fontSize: size * 0.4, fontWeight: "700" }}>
        {firstCharacter(displayName).toUpperCase()}
      </Text>
      {photoUrl !== null && <PrivateImage photoUrl={photoUrl} label="" style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: corner.pill, overflow: "hidden", alignItems: "center", justifyContent: "center" },
});
