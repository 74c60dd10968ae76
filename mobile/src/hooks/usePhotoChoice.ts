// Not loaded later: Safari opens its picker only within the tap, and a browser may be offline by then.
import { launchImageLibraryAsync } from "expo-image-picker";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ask } from "../stores/prompts";
import { releasePhotoFile } from "../utils/photoFile";
import { shrinkPhoto, type LocalPhoto } from "../utils/shrinkPhoto";

interface PhotoChoice {
  /** Resolves to null if the person cancels, or has been told that the file cannot be read. */
  choose: () => Promise<LocalPhoto | null>;
  shrinking: boolean;
}

/** The system's picker, which needs no permission, followed by shrinking to `side` pixels. */
export function usePhotoChoice(side: number): PhotoChoice {
  const { t } = useTranslation("oss");
  const [shrinking, setShrinking] = useState(false);

  async function pickAndShrink(): Promise<LocalPhoto | null> {
    const picked = (await launchImageLibraryAsync({ mediaTypes: "images" })).assets?.[0];
    if (!picked) return null;
    setShrinking(true);
    return shrinkPhoto(picked, side).finally(() => {
      setShrinking(false);
      releasePhotoFile(picked.uri);
    });
  }

  function explain(): null {
    void ask({ title: t("photo.unreadableTitle"), message: t("photo.unreadable") });
    return null;
  }

  return { choose: () => pickAndShrink().catch(explain), shrinking };
}
