import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

export interface Question {
  title: string;
  message: string;
  /** Without it, the dialog only informs and has one button. */
  confirmLabel?: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface Prompts {
  question: (Question & { answer: (confirmed: boolean) => void }) | null;
  toast: { text: string } | null;
}

export const usePrompts = create<Prompts>(() => ({ question: null, toast: null }));

/** Shows the app's dialog; resolves to whether it was confirmed. */
export function ask(question: Question): Promise<boolean> {
  usePrompts.getState().question?.answer(false);
  return new Promise((resolve) => {
    function answer(confirmed: boolean): void {
      usePrompts.setState({ question: null });
      resolve(confirmed);
    }
    usePrompts.setState({ question: { ...question, answer } });
  });
}

/** Confirms a success in passing. A failure needs a notice or a dialog, which stay until read. */
export function toast(text: string): void {
  usePrompts.setState({ toast: { text } });
  AccessibilityInfo.announceForAccessibility(text);
}

/** Closes the dialog with this title, unconfirmed, because events have overtaken it. Any other stays open. */
export function retractQuestion(title: string): void {
  const { question } = usePrompts.getState();
  if (question?.title === title) question.answer(false);
}
