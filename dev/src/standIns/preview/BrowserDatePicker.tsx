import type { DatePickerProps } from '@rotalight/app/device/types';
import {
  colors,
  radius,
  size,
  space,
  type,
} from '@rotalight/app/styles/tokens';
import { useState, type CSSProperties } from 'react';

const openModally = (dialog: HTMLDialogElement | null) => dialog?.showModal();

export function BrowserDatePicker(props: DatePickerProps) {
  const [value, setValue] = useState(props.value);

  return (
    <dialog
      ref={openModally}
      aria-label={props.title}
      style={styles.dialog}
      onCancel={props.onCancel}
      // A pressable field around the picker would otherwise open it again.
      onClick={event => event.stopPropagation()}
    >
      <form style={styles.column} action={() => props.onPick(value)}>
        <label style={styles.column}>
          {props.title}
          <input
            required
            type={props.mode}
            value={value}
            min={props.earliest}
            max={props.latest}
            style={styles.input}
            onChange={event => setValue(event.target.value)}
          />
        </label>
        <button style={styles.done}>{props.doneLabel}</button>
        <button type="button" style={styles.cancel} onClick={props.onCancel}>
          {props.cancelLabel}
        </button>
      </form>
    </dialog>
  );
}

const control = {
  height: size.target,
  border: 0,
  borderRadius: radius.card,
  font: 'inherit',
};

const styles = {
  dialog: {
    width: size.drawer,
    boxSizing: 'border-box',
    padding: space.xl,
    border: 0,
    borderRadius: radius.sheet,
    color: colors.text,
    font: `600 ${type.body.fontSize}px system-ui, sans-serif`,
  },
  column: { display: 'grid', gap: space.md },
  input: {
    ...control,
    paddingInline: space.md,
    border: `${size.line}px solid ${colors.primaryLight}`,
    background: colors.surface,
  },
  done: { ...control, background: colors.primary, color: colors.white },
  cancel: { ...control, background: colors.tint, color: colors.primaryDark },
} satisfies Record<string, CSSProperties>;
