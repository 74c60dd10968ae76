import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ask } from "../stores/prompts";
import { enableUnloadPrompt } from "../utils/unloadPrompt";

/** Asks before a screen with unsaved text is left. Call the returned function once it is saved, before leaving. */
export function useDiscardGuard(hasUnsavedText: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saved = useRef(false);

  useEffect(() => (hasUnsavedText ? enableUnloadPrompt() : undefined), [hasUnsavedText]);
  usePreventRemove(hasUnsavedText, ({ data }) => {
    if (saved.current) return navigation.dispatch(data.action);
    void ask({
      title: t("discard.title"),
      message: t("discard.message"),
      confirmLabel: t("discard.confirm"),
      cancelLabel: t("discard.cancel"),
      destructive: true,
    }).then((discard) => discard && navigation.dispatch(data.action));
  });

  return () => {
    saved.current = true;
  };
}
