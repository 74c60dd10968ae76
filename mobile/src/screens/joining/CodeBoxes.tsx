import { INVITE_ALPHABET, INVITE_CODE_LENGTH, typedCharacters } from "@lullakin/contract";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";
import { inputStyle } from "../../components/Field";
import { Row } from "../../components/Layout";
import { Words } from "../../components/Words";
import { useIsCompact } from "../../hooks/useIsCompact";
import { CONTROL_FONT_SIZE, corner, space } from "../../theme/scales";
import { useLook } from "../../theme/useLook";

interface Props {
  text: string;
  invalid: boolean;
  onChange: (text: string) => void;
  onSubmit: () => void;
}

/**
 * One real input lies over six boxes. It keeps exactly what was typed, since rewriting text under a predictive
 * keyboard doubles letters. Text that does not fit the boxes shows in the input itself, whole.
 */
export function CodeBoxes({ text, invalid, onChange, onSubmit }: Props): ReactNode {
  const { t } = useTranslation("joining");
  const { colors } = useLook();
  const isCompact = useIsCompact();
  const [focused, setFocused] = useState(false);
  const characters = typedCharacters(text);
  const fits = characters.length <= INVITE_CODE_LENGTH;
  const cursor = focused ? Math.min(characters.length, INVITE_CODE_LENGTH - 1) : -1;
  const invalidIndex = characters.findIndex((character) => !INVITE_ALPHABET.includes(character));

  function getBorderColor(index: number): string {
    // One impossible character is marked alone; any other error concerns the whole code.
    if (invalid && (invalidIndex === -1 || index === invalidIndex)) return colors.danger;
    return index === cursor ? colors.brand : colors.outline;
  }

  return (
    <View>
      {fits && (
        <Row gap={isCompact ? "xs" : "sm"} aria-hidden>
          {Array.from({ length: INVITE_CODE_LENGTH }, (_, index) => {
            const borderColor = getBorderColor(index);
            return (
              <View
                key={index}
                style={[
                  styles.box,
                  { backgroundColor: colors.card, borderColor, borderWidth: index === cursor ? 2 : 1 },
                ]}
              >
                <Words size={isCompact ? "section" : "title"} maxFontSizeMultiplier={isCompact ? 2 : 1.2}>
                  {characters[index]}
                </Words>
              </View>
            );
          })}
        </Row>
      )}
      <TextInput
        aria-label={t("enter.field")}
        aria-invalid={invalid}
        value={text}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        caretHidden={fits}
        style={fits ? styles.overlay : inputStyle(colors, invalid)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, height: 60, borderRadius: corner.md, alignItems: "center", justifyContent: "center" },
  // iOS gives no touches, and so no paste menu, to a view that is fully transparent.
  overlay: {
    position: "absolute",
    height: "100%",
    right: 0,
    // The invisible text is condensed into the screen's margin, so that a tap on any box puts the caret at its end.
    left: -space.lg,
    letterSpacing: -0.6 * CONTROL_FONT_SIZE,
    padding: 0,
    opacity: 0.02,
    color: "transparent",
    fontSize: CONTROL_FONT_SIZE,
  },
});
