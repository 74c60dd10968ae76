import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { corner, space } from "../theme/scales";
import { useLook } from "../theme/useLook";
import { Icon } from "./Icon";
import { Row } from "./Layout";
import { ListRow } from "./ListRow";
import { Touchable, type PressHandler } from "./Touchable";
import { Words } from "./Words";

interface ChoiceProps {
  label: string;
  chosen: boolean;
  onPress: PressHandler;
}

/** A filter or a pick. Chips of which only one can be chosen belong in a Row with role="radiogroup". */
export function Chip({
  label,
  chosen,
  onPress,
  role = "radio",
}: ChoiceProps & { role?: "radio" | "checkbox" }): ReactNode {
  const { colors } = useLook();
  const paint = {
    backgroundColor: chosen ? colors.brandTint : colors.card,
    borderColor: chosen ? colors.brand : colors.outline,
  };
  return (
    <Touchable label={label} role={role} aria-checked={chosen} onPress={onPress} style={[styles.chip, paint]}>
      {chosen && <Icon name="checkmark" size={16} color="brand" />}
      <Words size="strong" color={chosen ? "brand" : "text"}>
        {label}
      </Words>
    </Touchable>
  );
}

export function ChoiceCard({ label, detail, chosen, onPress }: ChoiceProps & { detail: string }): ReactNode {
  const { colors } = useLook();
  const paint = { backgroundColor: colors.card, borderColor: chosen ? colors.brand : colors.hairline };
  const dot = (
    <Icon name={chosen ? "radio-button-on" : "radio-button-off"} size={24} color={chosen ? "brand" : "soft"} />
  );
  return (
    <Touchable
      label={`${label}. ${detail}`}
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.card, paint]}
    >
      <ListRow leading={dot} title={label} detail={detail} />
    </Touchable>
  );
}

interface SegmentsProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Switches between views of one screen. */
export function Segments<Value extends string>({ options, value, onChange }: SegmentsProps<Value>): ReactNode {
  const { colors } = useLook();
  return (
    <Row wrap gap="xs" role="tablist" style={[styles.track, { backgroundColor: colors.well }]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            label={option.label}
            role="tab"
            aria-selected={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && { backgroundColor: colors.card, borderColor: colors.outline }]}
          >
            <Words size="strong" color={chosen ? "brand" : "soft"} centered>
              {option.label}
            </Words>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    maxWidth: "100%",
    paddingHorizontal: space.lg,
    borderRadius: corner.xl,
    borderWidth: 1,
  },
  card: { padding: space.lg, borderRadius: corner.lg, borderWidth: 2 },
  track: { borderRadius: corner.md },
  segment: {
    flexGrow: 1,
    paddingHorizontal: space.md,
    borderRadius: corner.md,
    borderWidth: 1,
    borderColor: "transparent",
  },
});
