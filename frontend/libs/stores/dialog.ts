import { create } from 'zustand';

interface Question {
  title: string;
  /** What happens, and what it costs. */
  message?: string;
  /** The button that goes ahead, named after the action. */
  action: string;
  cancel?: string;
  danger?: boolean;
}

export interface OpenQuestion extends Question {
  id: number;
  answer: (agreed: boolean) => void;
}

export const useDialog = create<{ question: OpenQuestion | null }>(() => ({ question: null }));

let asked = 0;

/** `if (await confirm({ title, action })) …` */
export function confirm(question: Question): Promise<boolean> {
  useDialog.getState().question?.answer(false);
  return new Promise((resolve) => {
    function answer(agreed: boolean) {
      useDialog.setState({ question: null });
      resolve(agreed);
    }
    useDialog.setState({ question: { ...question, id: ++asked, answer } });
  });
}
