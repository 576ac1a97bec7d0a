import type { ReactNode } from 'react';
import { createObservable } from '../services/observable';
import { useObservable } from './useObservable';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  disabled?: boolean;
  children?: ReactNode;
}

export interface Asked {
  question: Question;
  answer: (isYes: boolean) => void;
}

const asked = createObservable<Asked | null>(null);

/** Asks a yes-or-no question from outside a render, as when leaving a form. */
export const confirm = (question: Question) =>
  new Promise<boolean>(resolve => {
    function answer(isYes: boolean) {
      if (asked.get()?.answer === answer) {
        asked.set(null);
      }
      resolve(isYes);
    }
    asked.get()?.answer(false);
    asked.set({ question, answer });
  });

/** What `confirm` is asking now, if anything. */
export const useQuestion = () => useObservable(asked);
