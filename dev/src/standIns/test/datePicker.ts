import type { DatePickerProps } from '@rotalight/app/device/types';
import { useEffect, useEffectEvent } from 'react';

/** A picker that answers as it opens, and cancels when it has no answer. */
export function createDatePicker() {
  let nextValue: string | null = null;

  function takeNextValue() {
    const value = nextValue;
    nextValue = null;
    return value;
  }

  function DatePicker({ onPick, onCancel }: DatePickerProps) {
    const answer = useEffectEvent(() => {
      const value = takeNextValue();
      if (value === null) onCancel();
      else onPick(value);
    });
    useEffect(() => answer(), []);
    return null;
  }

  /** The `YYYY-MM-DD` or `HH:mm` that the next picker to open picks. */
  function setNextDatePick(value: string) {
    nextValue = value;
  }

  return { DatePicker, setNextDatePick };
}
