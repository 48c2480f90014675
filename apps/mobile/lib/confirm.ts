import { create } from "zustand";

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  /** "Cancel" unless given. */
  cancelLabel?: string;
  destructive?: boolean;
}

/** The last question stays after its answer, so that the dialog keeps its words while it fades. */
export const useQuestion = create<{ question?: Question; answer?: (confirmed: boolean) => void }>(() => ({}));

const DOUBLE_TAP_MS = 500;
let answeredAt = 0;

/** The second half of a double tap on an answer lands on whatever lies beneath the dialog. */
export const wasJustAnswered = (): boolean => Date.now() - answeredAt < DOUBLE_TAP_MS;

/** Asks in a dialog. Dismissing it means no. */
export function confirm(question: Question): Promise<boolean> {
  useQuestion.getState().answer?.(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean) => {
      useQuestion.setState({ answer: undefined });
      answeredAt = Date.now();
      resolve(confirmed);
    };
    useQuestion.setState({ question, answer });
  });
}
