import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Platform, StyleSheet, type ViewStyle } from "react-native";
import { tellFailure } from "../hooks/useAction";
import { space } from "../theme/scales";
import { useLook } from "../theme/useLook";
import { Button } from "./Button";
import { inputStyle } from "./Field";
import { Icon } from "./Icon";
import { Sheet } from "./Sheet";
import { Touchable } from "./Touchable";
import { Words } from "./Words";

interface Props {
  /** Android has no picker for both at once. */
  mode: "date" | "time";
  label: string;
  text: string;
  /** Where the picker opens. */
  value: Date;
  maximumDate?: Date;
  invalid: boolean;
  onPick: (picked: Date) => void;
}

/** Looks like a field and opens the phone's own picker: a dialog on Android, a sheet on iOS. */
export function PickerButton({ mode, label, text, value, maximumDate, invalid, onPick }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors, isDark } = useLook();
  // iOS reports only changes, so the value that it opens on needs a button to be chosen.
  const [draft, setDraft] = useState<Date | null>(null);

  function open(): void {
    Keyboard.dismiss();
    if (Platform.OS === "ios") return setDraft(value);
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      onValueChange: (_event, picked) => onPick(picked),
      onError: tellFailure,
    });
  }

  function confirm(picked: Date): void {
    setDraft(null);
    onPick(picked);
  }

  return (
    <>
      <Touchable
        label={`${label}: ${text}`}
        onPress={open}
        style={[inputStyle(colors, invalid) as ViewStyle, styles.button]}
      >
        <Icon name={mode === "date" ? "calendar-outline" : "time-outline"} />
        <Words>{text}</Words>
      </Touchable>
      {draft && (
        <Sheet title={label} onClose={() => setDraft(null)}>
          <DateTimePicker
            mode={mode}
            display={mode === "date" ? "inline" : "spinner"}
            value={draft}
            maximumDate={maximumDate}
            onValueChange={(_event, picked) => setDraft(picked)}
            accentColor={colors.brand}
            themeVariant={isDark ? "dark" : "light"}
            style={styles.picker}
          />
          <Button label={t("ok")} onPress={() => confirm(draft)} />
          <Button kind="secondary" label={t("cancel")} onPress={() => setDraft(null)} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-start",
    gap: space.sm,
  },
  picker: { alignSelf: "center", maxWidth: "100%" },
});
