import { usePrompts } from "./prompts";

/** Closes the dialog with this title, unconfirmed, because events have overtaken it. Any other stays open. */
export function retractQuestion(title: string): void {
  const { question } = usePrompts.getState();
  if (question?.title === title) question.answer(false);
}
