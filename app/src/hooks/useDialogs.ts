import { createContext } from 'react';
import type { Icon } from '../components/ui/Glyph';
import { useProvided } from './useProvided';

type Question = {
  title: string;
  message?: string;
  confirmLabel: string;
  isDestructive?: boolean;
};

export type Option<Value> = {
  value: Value;
  label: string;
  detail?: string;
  icon?: Icon;
};

export type Choice<Value> = {
  title: string;
  options: readonly Option<Value>[];
  chosen?: Value | null;
};

export type Dialogs = {
  confirm(question: Question): Promise<boolean>;
  /** Null when the worker backs out. */
  choose<Value>(choice: Choice<Value>): Promise<Value | null>;
};

export const DialogsContext = createContext<Dialogs | null>(null);

export function useDialogs() {
  return useProvided(DialogsContext);
}
