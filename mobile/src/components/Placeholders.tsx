import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { explainFailure, refusedWith, wasUnreachable } from "../api/failure";
import type { Tone } from "../theme/palettes";
import { space } from "../theme/scales";
import { useLook } from "../theme/useLook";
import { Button } from "./Button";
import { IconTile, type IconName } from "./Icon";
import type { PressHandler } from "./Touchable";
import { Words } from "./Words";

interface ExplainerProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  text: string;
  children?: ReactNode;
}

/** A picture, a title and what to do next: for empty lists and screens with one thing to say. */
export function Explainer({ icon, tone, title, text, children }: ExplainerProps): ReactNode {
  return (
    <View style={styles.middle}>
      <IconTile name={icon} tone={tone} large />
      <Words size="heading" role="heading" aria-level={2} centered>
        {title}
      </Words>
      <Words color="soft" centered>
        {text}
      </Words>
      {children ? <View style={styles.extra}>{children}</View> : null}
    </View>
  );
}

export function Spinner(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useLook();
  return (
    <ActivityIndicator
      size="large"
      color={colors.brand}
      accessible
      accessibilityLabel={t("loading")}
      style={styles.middle}
    />
  );
}

export function LoadFailure({ fault, onRetry }: { fault: unknown; onRetry: PressHandler }): ReactNode {
  const { t } = useTranslation();
  if (refusedWith(fault, "NOT_FOUND")) {
    return <Explainer icon="help-outline" tone="soft" title={t("failure.goneTitle")} text={t("failure.gone")} />;
  }
  const offline = wasUnreachable(fault);
  return (
    <Explainer
      icon={offline ? "cloud-offline-outline" : "alert-outline"}
      tone="warning"
      title={t(offline ? "failure.offlineTitle" : "failure.loadTitle")}
      text={explainFailure(fault)}
    >
      <Button kind="secondary" label={t("tryAgain")} onPress={onRetry} />
    </Explainer>
  );
}

interface LoadedProps<Data> {
  read: { data: Data | undefined; error: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Draws a read's data, cached or fresh, and otherwise its loading or failed state. */
export function Loaded<Data>({ read: { data, error, refetch }, children }: LoadedProps<Data>): ReactNode {
  if (data !== undefined && !refusedWith(error, "NOT_FOUND")) return children(data);
  return error ? <LoadFailure fault={error} onRetry={refetch} /> : <Spinner />;
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: space.md, paddingVertical: space.xl },
  extra: { alignSelf: "stretch", gap: space.md, marginTop: space.xs },
});
