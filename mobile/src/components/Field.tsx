import type { ReactNode, Ref } from "react";
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { TextInput, type TextInputProps, type TextStyle } from "react-native";
import { useAnnouncement } from "../hooks/useAnnouncement";
import type { Palette } from "../theme/palettes";
import { CONTROL_FONT_SIZE, TARGET, corner, space } from "../theme/scales";
import { useLook } from "../theme/useLook";
import { Column } from "./Layout";
import { Words } from "./Words";

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
}

export function FieldError({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <Words size="caption" color="danger" role="alert">
      {message}
    </Words>
  );
}

/** A label above any input, and its hint or error below. */
export function FieldFrame({ label, hint, error, children }: FieldFrameProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap="xs">
      <Words size="label" color="soft">
        {label}
      </Words>
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Words size="caption" color="soft">
          {hint}
        </Words>
      ) : null}
    </Column>
  );
}

export function inputStyle(colors: Palette, invalid: boolean): TextStyle {
  return {
    minHeight: TARGET,
    padding: space.md,
    borderWidth: 1,
    borderRadius: corner.md,
    borderColor: invalid ? colors.danger : colors.outline,
    backgroundColor: colors.card,
    color: colors.text,
    fontSize: CONTROL_FONT_SIZE,
  };
}

// No maxLength: it would cut a paste short without a word. The schema names the limit instead.
type FieldProps = FieldFrameProps & Omit<TextInputProps, "maxLength"> & { ref?: Ref<TextInput> };

export function Field({ label, hint, error, style, ...input }: FieldProps): ReactNode {
  const { colors } = useLook();
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={colors.soft}
        // iOS scrolls a multiline input clear of the keyboard only if the input itself does not scroll.
        scrollEnabled={!input.multiline}
        style={[
          inputStyle(colors, Boolean(error)),
          input.multiline && { minHeight: 2 * TARGET, textAlignVertical: "top" },
          style,
        ]}
        {...input}
      />
    </FieldFrame>
  );
}

interface FormFieldProps<Values extends FieldValues, Output> extends FieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: FormFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      ref={ref}
      value={value ?? ""}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}
