import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePrompts } from "../stores/prompts";
import { corner, space } from "../theme/scales";
import { useLook } from "../theme/useLook";
import { Button } from "./Button";
import { Sheet } from "./Sheet";
import { Words } from "./Words";

const TOAST_MS = 4000;

export function Dialog(): ReactNode {
  const { t } = useTranslation();
  const question = usePrompts((state) => state.question);
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel, destructive, answer } = question;
  return (
    <Sheet title={title} onClose={() => answer(false)}>
      <Words color="soft">{message}</Words>
      {confirmLabel ? (
        <Button kind={destructive ? "danger" : "primary"} label={confirmLabel} onPress={() => answer(true)} />
      ) : null}
      <Button kind="secondary" label={cancelLabel ?? t(confirmLabel ? "cancel" : "ok")} onPress={() => answer(false)} />
    </Sheet>
  );
}

export function Toast(): ReactNode {
  const { colors } = useLook();
  const { top } = useSafeAreaInsets();
  const toast = usePrompts((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => usePrompts.setState({ toast: null }), TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View role="status" style={[styles.place, { top: top + space.sm }]}>
      {toast && (
        <View style={[styles.toast, { backgroundColor: colors.text }]}>
          <Words size="strong" color="page" centered>
            {toast.text}
          </Words>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: "absolute", left: space.lg, right: space.lg, alignItems: "center", pointerEvents: "none" },
  toast: { maxWidth: "100%", paddingHorizontal: space.lg, paddingVertical: space.md, borderRadius: corner.xl },
});
