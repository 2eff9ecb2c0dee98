import { SECOND_MS, toMs } from '@rotalight/core/time/dates';
import { useNow } from '../../hooks/useNow';
import { colors } from '../../styles/tokens';
import { TimerDigits } from './TimerDigits';

/** Its own component, so that a tick redraws nothing else. */
export function ElapsedTime({ since }: { since: string }) {
  const ms = toMs(useNow(SECOND_MS)) - toMs(since);
  return <TimerDigits ms={ms} color={colors.primaryDark} hasHours />;
}
