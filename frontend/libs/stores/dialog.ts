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
  field?: { label: string; maxLength?: number };
  answer: (text: string | null) => void;
}

export const useDialog = create<{ question: OpenQuestion | null }>(() => ({ question: null }));

let asked = 0;

function ask(question: Omit<OpenQuestion, 'id' | 'answer'>): Promise<string | null> {
  useDialog.getState().question?.answer(null);
  return new Promise((resolve) => {
    function answer(text: string | null) {
      useDialog.setState({ question: null });
      resolve(text);
    }
    useDialog.setState({ question: { ...question, id: ++asked, answer } });
  });
}

/** `if (await confirm({ title, action })) …` */
export const confirm = async (question: Question): Promise<boolean> => (await ask(question)) !== null;

/** Asks for a sentence, such as a reason. Null when the person backs out. */
export const askText = (question: Question & Required<Pick<OpenQuestion, 'field'>>) => ask(question);
