import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { useAppNavigation } from "../../navigation/routes";

export function NewGroupButtons({ onLeave }: { onLeave?: () => void }): ReactNode {
  const { t } = useTranslation("groups");
  const navigation = useAppNavigation();
  function open(screen: "CreateGroup" | "Join"): void {
    onLeave?.();
    navigation.navigate(screen);
  }
  return (
    <>
      <Button icon="add" label={t("create")} onPress={() => open("CreateGroup")} />
      <Button kind="secondary" icon="key-outline" label={t("join")} onPress={() => open("Join")} />
    </>
  );
}
