import { useMemo, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import Check from 'react-native-feather/icons/Check';
import {
  DialogsContext,
  type Choice,
  type Dialogs,
} from '../../hooks/useDialogs';
import { colors } from '../../styles/tokens';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Glyph } from '../ui/Glyph';
import { Column } from '../ui/layout';
import { MenuRow } from '../ui/MenuRow';
import { Text } from '../ui/Text';

function createDialogs(show: (dialog: ReactNode) => void): Dialogs {
  let isAsking = false;

  function ask<Answer>(
    title: string,
    body: (answer: (given: Answer) => void) => ReactNode,
  ) {
    return new Promise<Answer | null>(resolve => {
      // One that follows a slow call mustn't replace another, such as "Need help".
      if (isAsking) return resolve(null);
      isAsking = true;

      function answer(given: Answer | null) {
        isAsking = false;
        show(null);
        resolve(given);
      }
      Keyboard.dismiss();
      show(
        <Dialog title={title} onCancel={() => answer(null)}>
          {body(answer)}
        </Dialog>,
      );
    });
  }

  return {
    confirm: ({ title, message, confirmLabel, isDestructive }) =>
      ask<true>(title, answer => (
        <>
          {message ? <Text color={colors.muted}>{message}</Text> : null}
          <Button
            look={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => answer(true)}
          />
        </>
      )).then(Boolean),

    choose: <Value,>({ title, options, chosen }: Choice<Value>) =>
      ask<Value>(title, answer => (
        <Column>
          {options.map(({ value, ...row }) => (
            <MenuRow
              key={String(value)}
              {...row}
              accessibilityState={{ selected: value === chosen }}
              trailing={value === chosen && <Glyph icon={Check} />}
              onPress={() => answer(value)}
            />
          ))}
        </Column>
      )),
  };
}

/** Draws dialogs itself: a native modal would cover a welfare check. */
export function DialogHost({ children }: { children: ReactNode }) {
  const [dialog, setDialog] = useState<ReactNode>(null);
  const dialogs = useMemo(() => createDialogs(setDialog), []);
  return (
    <DialogsContext value={dialogs}>
      <Column fills collapsable={false} aria-hidden={dialog !== null}>
        {children}
      </Column>
      {dialog}
    </DialogsContext>
  );
}
