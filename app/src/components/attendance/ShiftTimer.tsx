import { SECOND_MS, toMs } from '@rotalight/core/time/dates';
import { StyleSheet } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { colors } from '../../styles/tokens';
import { Text } from '../ui/Text';

const twoDigits = (value: number) => String(value % 60).padStart(2, '0');

/** Its own component, so that a tick redraws nothing else. */
export function ShiftTimer({ since }: { since: string }) {
  const now = useNow(SECOND_MS);
  const seconds = Math.max(
    0,
    Math.floor((now.getTime() - toMs(since)) / SECOND_MS),
  );
  const minutes = Math.floor(seconds / 60);
  return (
    <Text
      role="timer"
      variant="display"
      color={colors.primaryDark}
      isCentred
      style={styles.digits}
    >
      {Math.floor(minutes / 60)}:{twoDigits(minutes)}:{twoDigits(seconds)}
    </Text>
  );
}

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'] },
});
