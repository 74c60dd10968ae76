import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "../../components/Button";
import { IconTile } from "../../components/Icon";
import { Column } from "../../components/Layout";
import { ListRow } from "../../components/ListRow";
import { Logo } from "../../components/Logo";
import { Notice } from "../../components/Notice";
import { Screen } from "../../components/Screen";
import { Words } from "../../components/Words";
import { useSignIn } from "../../hooks/useSignIn";
import { useHoldsInvite } from "../../stores/intendedPath";
import { useSessionStore } from "../../stores/session";

const PROMISES = [
  ["people", "people-outline"],
  ["ask", "calendar-outline"],
  ["know", "moon-outline"],
] as const;

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation(["welcome", "common"]);
  const signIn = useSignIn();
  const notice = useSessionStore((state) => state.notice);
  const invited = useHoldsInvite();

  const footer = (
    <>
      {notice && <Notice tone="warning" text={t(`notice.${notice}`)} />}
      {invited && !notice && <Notice tone="brand" icon="mail-open-outline" text={t("invited")} />}
      <Button label={t("signIn")} busy={signIn.busy} onPress={signIn.start} />
      <Words size="caption" color="soft" centered>
        {t("noPassword")}
      </Words>
    </>
  );
  return (
    <Screen footer={footer}>
      <Column gap="xxl" style={styles.middle}>
        <Column gap="md" style={styles.hero}>
          <Logo size={96} />
          <Words size="title" role="heading" style={styles.name}>
            {t("common:appName")}
          </Words>
          <Words color="soft" centered style={styles.purpose}>
            {t("purpose")}
          </Words>
        </Column>
        <Column gap="lg">
          {PROMISES.map(([promise, icon]) => (
            <ListRow
              key={promise}
              leading={<IconTile name={icon} />}
              title={t(`${promise}.title`)}
              detail={t(`${promise}.detail`)}
            />
          ))}
        </Column>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: "center" },
  hero: { alignItems: "center" },
  name: { fontSize: 34, lineHeight: 40 },
  purpose: { maxWidth: 260 },
});
