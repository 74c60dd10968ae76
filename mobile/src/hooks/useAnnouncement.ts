import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Makes VoiceOver and TalkBack read `text` when it appears or changes. Only browsers do that for `role="alert"`. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
