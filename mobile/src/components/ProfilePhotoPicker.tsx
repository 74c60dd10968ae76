import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useMe } from "../hooks/useMe";
import { usePhotoChoice } from "../hooks/usePhotoChoice";
import { useSaveProfilePhoto } from "../hooks/useProfilePhoto";
import { ask, toast } from "../stores/prompts";
import { Avatar } from "./Avatar";
import { Button } from "./Button";
import { IconTile } from "./Icon";
import { Column, Row } from "./Layout";

// Sharp at the largest size that an avatar is drawn, and light enough for a list of them.
const AVATAR_SIDE = 512;

export function ProfilePhotoPicker(): ReactNode {
  const { t } = useTranslation("oss");
  const me = useMe();
  const { choose, shrinking } = usePhotoChoice(AVATAR_SIDE);
  const save = useSaveProfilePhoto();
  const busy = shrinking || save.isPending;

  async function replace(): Promise<void> {
    const photo = await choose();
    if (!photo) return;
    await save.mutateAsync(photo);
    toast(t("profile.saved"));
  }

  async function remove(): Promise<void> {
    const question = { title: t("profile.removeTitle"), message: t("profile.removeMessage") };
    if (await ask({ ...question, confirmLabel: t("photo.remove"), destructive: true })) await save.mutateAsync(null);
  }

  return (
    <Column gap="xs" style={styles.centered}>
      {me.photoUrl || me.displayName ? <Avatar person={me} size={96} /> : <IconTile name="person-outline" large />}
      <Row wrap gap="xs" style={styles.centered}>
        <Button kind="quiet" label={t(me.photoUrl ? "photo.change" : "profile.add")} busy={busy} onPress={replace} />
        {me.photoUrl !== null && <Button kind="quiet" label={t("photo.remove")} disabled={busy} onPress={remove} />}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  centered: { alignSelf: "stretch", alignItems: "center", justifyContent: "center" },
});
