import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { tellFailure } from "../hooks/useAction";
import { TARGET } from "../theme/scales";

/** It may be async. If it rejects, the person is told. */
export type PressHandler = () => unknown;

interface Props extends Omit<PressableProps, "style" | "onPress"> {
  /** What a screen reader says. */
  label: string;
  onPress: PressHandler;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: labelled, large enough for a thumb, and visibly pressed. */
export function Touchable({ label, onPress, role = "button", disabled, style, ...rest }: Props): ReactNode {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => void Promise.resolve(onPress()).catch(tellFailure)}
      style={({ pressed }) => [
        { minHeight: TARGET, minWidth: TARGET, justifyContent: "center", opacity: disabled ? 0.5 : pressed ? 0.7 : 1 },
        style,
      ]}
      {...rest}
    />
  );
}
