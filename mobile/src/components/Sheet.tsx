import { useEffect, type ReactNode } from "react";
import { Keyboard, KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SCRIM } from "../theme/palettes";
import { COLUMN_WIDTH, corner, space } from "../theme/scales";
import { useLook } from "../theme/useLook";
import { Overlay } from "./Overlay";
import { Words } from "./Words";

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A panel over the screen, open for as long as it is drawn. */
export function Sheet({ title, onClose, children }: Props): ReactNode {
  const { colors } = useLook();
  const { top, bottom } = useSafeAreaInsets();
  // The keyboard of the form underneath would cover the panel.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Overlay label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.scrim, { paddingTop: top + space.xxl }]}
      >
        <View style={[styles.panel, { backgroundColor: colors.card }]}>
          <ScrollView contentContainerStyle={[styles.content, { paddingBottom: bottom + space.lg }]}>
            <Words size="heading" role="heading">
              {title}
            </Words>
            {children}
          </ScrollView>
        </View>
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: "center", justifyContent: "flex-end", backgroundColor: SCRIM },
  panel: {
    zIndex: 1,
    flexShrink: 1,
    width: "100%",
    maxWidth: COLUMN_WIDTH,
    borderTopLeftRadius: corner.xl,
    borderTopRightRadius: corner.xl,
  },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.xl },
});
