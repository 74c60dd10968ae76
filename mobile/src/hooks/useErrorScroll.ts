import { useRef, type Ref } from "react";
import { Keyboard, type ScrollView } from "react-native";

interface ErrorScroll {
  scrollRef: Ref<ScrollView>;
  scrollToErrors: () => void;
}

/** For chips and date pickers at the top of a form. react-hook-form reveals an error only by focusing a text input. */
export function useErrorScroll(): ErrorScroll {
  const scrollRef = useRef<ScrollView>(null);
  function scrollToErrors(): void {
    Keyboard.dismiss();
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }
  return { scrollRef, scrollToErrors };
}
