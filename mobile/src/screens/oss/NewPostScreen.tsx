import { zodResolver } from "@hookform/resolvers/zod";
import { MAX_CHARACTERS, PHOTO_LIMITS, countCharacters, postDraftSchema } from "@lullakin/contract";
import { useEffect, useRef, type ReactNode } from "react";
import { useController, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Avatar } from "../../components/Avatar";
import { Button, ButtonRow } from "../../components/Button";
import { FormField } from "../../components/Field";
import { BackHeader } from "../../components/Headers";
import { ListRow } from "../../components/ListRow";
import { Screen } from "../../components/Screen";
import { useDiscardGuard } from "../../hooks/useDiscardGuard";
import { useActiveGroup } from "../../hooks/useGroups";
import { useMe } from "../../hooks/useMe";
import { usePhotoChoice } from "../../hooks/usePhotoChoice";
import { useQueuePost } from "../../hooks/usePosts";
import { useAppNavigation } from "../../navigation/routes";
import { TARGET } from "../../theme/scales";
import { releasePhotoFile } from "../../utils/photoFile";
import { DraftPhoto } from "./PostPhoto";

export function NewPostScreen(): ReactNode {
  const { t } = useTranslation("oss");
  const navigation = useAppNavigation();
  const me = useMe();
  const group = useActiveGroup();
  const queuePost = useQueuePost(group.id);
  const { choose, shrinking } = usePhotoChoice(PHOTO_LIMITS.side);
  const { control, handleSubmit, formState, trigger } = useForm({
    resolver: zodResolver(postDraftSchema),
    defaultValues: { body: "", photo: null },
  });
  const body = useWatch({ control, name: "body" }).trim();
  const { value: photo, onChange: setPhoto } = useController({ control, name: "photo" }).field;
  const markSaved = useDiscardGuard(body !== "" || photo !== null);
  const queued = useRef(false);

  const photoUri = photo?.uri;
  useEffect(() => (photoUri ? () => releasePhotoFile(photoUri) : undefined), [photoUri]);

  async function addPhoto(): Promise<void> {
    const chosen = await choose();
    if (!chosen) return;
    setPhoto(chosen);
    await trigger("body");
  }

  function share(): Promise<unknown> {
    return handleSubmit(async (draft) => {
      // The button can be tapped again while the screen slides away.
      if (queued.current) return;
      queued.current = true;
      await queuePost(draft).catch((fault: unknown) => {
        queued.current = false;
        throw fault;
      });
      markSaved();
      navigation.goBack();
    })();
  }

  return (
    <Screen
      header={<BackHeader title={t("newPost.title")} />}
      footer={<Button label={t("newPost.share")} busy={formState.isSubmitting} disabled={shrinking} onPress={share} />}
    >
      <ListRow
        leading={<Avatar person={me} />}
        title={me.displayName}
        detail={t("newPost.audience", { group: group.name })}
      />
      <FormField
        control={control}
        name="body"
        label={t("newPost.text")}
        placeholder={t("newPost.example")}
        hint={t("newPost.length", { used: countCharacters(body), max: MAX_CHARACTERS.post })}
        multiline
        style={styles.text}
      />
      <ButtonRow>
        <Button
          kind="secondary"
          icon="image-outline"
          label={t(photo ? "photo.change" : "photo.add")}
          busy={shrinking}
          onPress={addPhoto}
        />
        {photo && <Button kind="secondary" icon="close" label={t("photo.remove")} onPress={() => setPhoto(null)} />}
      </ButtonRow>
      {photo && <DraftPhoto uri={photo.uri} size={photo} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Capped, so that on a phone the line being typed stays above the keyboard.
  text: { minHeight: 3 * TARGET, maxHeight: 4 * TARGET },
});
