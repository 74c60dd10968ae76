import { zodResolver } from "@hookform/resolvers/zod";
import { useRef, useState, type ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { Platform, StyleSheet, TextInput, type TextInputKeyPressEvent } from "react-native";
import type { z } from "zod";
import { useDiscardGuard } from "../hooks/useDiscardGuard";
import { TARGET, corner, space } from "../theme/scales";
import { useLook } from "../theme/useLook";
import { isSendKey } from "../utils/sendKey";
import { FieldError, inputStyle } from "./Field";
import { Icon } from "./Icon";
import { Column, Row } from "./Layout";
import { FailureNotice } from "./Notice";
import { Touchable } from "./Touchable";

type Draft = { body: string };

interface Props {
  /** Names the text box, and is its placeholder. */
  label: string;
  /** What a screen reader calls the button. */
  sendLabel: string;
  schema: z.ZodType<Draft, Draft>;
  /** If it rejects, the text stays and the reason is shown. */
  onSend: (body: string) => Promise<unknown>;
}

/** A growing text box with a send button, for a Screen's footer. It asks before its text is left behind. */
export function Composer({ label, sendLabel, schema, onSend }: Props): ReactNode {
  const { colors } = useLook();
  const { control, handleSubmit, getValues, reset } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { body: "" },
    mode: "onChange",
  });
  const {
    field: { ref, value, onChange },
    fieldState,
    formState: { isSubmitting },
  } = useController({ control, name: "body" });
  const [fault, setFault] = useState<unknown>(null);
  const [textHeight, setTextHeight] = useState(0);
  const sending = useRef(false);
  const blank = value.trim() === "";
  const error = blank ? undefined : fieldState.error?.message;
  useDiscardGuard(!blank);

  async function send(): Promise<void> {
    // A double tap comes faster than the button is redrawn as disabled.
    if (sending.current) return;
    sending.current = true;
    setFault(null);
    const typed = getValues("body");
    await handleSubmit(async ({ body }) => {
      await onSend(body);
      // Whatever was typed meanwhile stays.
      reset({ body: getValues("body").replace(typed, "") });
    })().catch(setFault);
    sending.current = false;
  }

  function sendOnEnter(event: TextInputKeyPressEvent): void {
    if (!isSendKey(event)) return;
    event.preventDefault();
    void send();
  }

  // A phone's text box grows by itself; a browser's must be told its height.
  const inBrowser = Platform.OS === "web";
  return (
    <Column gap="sm">
      <FailureNotice fault={fault} />
      {error ? <FieldError message={error} /> : null}
      <Row gap="sm" style={styles.bar}>
        <Column grow style={[styles.frame, { borderColor: error ? colors.danger : colors.outline }]}>
          <TextInput
            ref={ref}
            multiline
            numberOfLines={inBrowser ? 1 : undefined}
            aria-label={label}
            aria-invalid={Boolean(error)}
            placeholder={label}
            placeholderTextColor={colors.soft}
            value={value}
            onChangeText={onChange}
            onKeyPress={sendOnEnter}
            onContentSizeChange={({ nativeEvent }) => setTextHeight(nativeEvent.contentSize.height)}
            style={[inputStyle(colors, false), styles.box, inBrowser && !blank && { height: textHeight }]}
          />
        </Column>
        <Touchable
          label={sendLabel}
          disabled={blank || Boolean(error) || isSubmitting}
          onPress={send}
          style={[styles.send, { backgroundColor: colors.brand }]}
        >
          <Icon name="arrow-up" size={24} color="onBrand" />
        </Touchable>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: "flex-end" },
  // The border stays off the text box, where its width in fractions of a point would upset the measured height.
  frame: { borderWidth: 1, borderRadius: corner.xl },
  box: { borderWidth: 0, maxHeight: 3 * TARGET, lineHeight: 22, paddingHorizontal: space.lg, borderRadius: corner.xl },
  send: { alignItems: "center", borderRadius: corner.pill },
});
