import type { Action } from '../../hooks/useAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLabels } from '../../hooks/useLabels';
import { Button } from '../ui/Button';
import { Footer } from '../ui/Footer';

type Props = { label?: string; isBusy?: boolean; onPress: Action };

/** The button of a form that is never queued, and so needs a connection. */
export function SaveFooter({ label, ...button }: Props) {
  const t = useLabels();
  const isOnline = useIsOnline();
  return (
    <Footer>
      <Button
        {...button}
        label={label ?? t('profile.save')}
        disabledBecause={!isOnline && t('error.unreachable')}
      />
    </Footer>
  );
}
