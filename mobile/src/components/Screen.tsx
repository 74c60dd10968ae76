import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use, type ReactNode, type Ref } from "react";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AccountContext } from "../hooks/useMe";
import { corner, space } from "../theme/scales";
import { useLook } from "../theme/useLook";
import { Button } from "./Button";
import { ConnectionBanner } from "./ConnectionBanner";
import { ThemeWash } from "./ThemeWash";
import type { PressHandler } from "./Touchable";

/** Room under a list, so that its end can scroll clear of the floating button. */
export const FLOATING_CLEARANCE = 96;

interface Props {
  header?: ReactNode;
  /** Stays in view under the content, above the keyboard. */
  footer?: ReactNode;
  /** The floating add button. */
  add?: { label: string; spokenLabel?: string; onPress: PressHandler };
  /** False when the content is a list that scrolls and pads itself. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function Screen({ header, footer, add, scroll = true, scrollRef, children }: Props): ReactNode {
  const { colors } = useLook();
  const { top, bottom } = useSafeAreaInsets();
  const aboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = aboveTabBar ? 0 : bottom;
  const signedIn = use(AccountContext) !== null;

  return (
    // Android draws edge to edge and no longer resizes the window, so it needs the padding as iOS does.
    <KeyboardAvoidingView
      behavior="padding"
      // An open keyboard covers the bottom inset.
      keyboardVerticalOffset={-bottomInset}
      style={[styles.fill, { backgroundColor: colors.page }]}
    >
      <ThemeWash />
      <View style={[styles.fill, { paddingTop: top, paddingBottom: bottomInset }]}>
        <View style={styles.bar}>
          {header}
          {signedIn && <ConnectionBanner />}
        </View>
        <View style={styles.fill}>
          {scroll ? (
            // Focusable, so that a keyboard can scroll a page that holds no control.
            <ScrollView
              ref={scrollRef}
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, add && styles.clear]}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {add && <Button {...add} icon="add" style={styles.floating} />}
        </View>
        {footer ? <View style={[styles.bar, styles.footer]}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.sm },
  footer: { paddingBottom: space.lg },
  content: { flexGrow: 1, gap: space.md, padding: space.lg, paddingTop: space.xs },
  clear: { paddingBottom: FLOATING_CLEARANCE },
  floating: {
    position: "absolute",
    right: space.lg,
    bottom: space.lg,
    minHeight: 56,
    paddingHorizontal: space.xl,
    borderRadius: corner.pill,
    boxShadow: "0 4px 12px rgba(23, 21, 43, 0.25)",
  },
});
