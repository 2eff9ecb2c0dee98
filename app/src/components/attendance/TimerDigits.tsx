import { SECOND_MS } from '@rotalight/core/time/dates';
import { StyleSheet } from 'react-native';
import { Text } from '../ui/Text';

const twoDigits = (value: number) => String(value % 60).padStart(2, '0');

type Props = { ms: number; color: string; hasHours?: boolean };

export function TimerDigits({ ms, color, hasHours }: Props) {
  const seconds = Math.max(0, Math.floor(ms / SECOND_MS));
  const minutes = Math.floor(seconds / 60);
  return (
    <Text
      role="timer"
      variant="display"
      color={color}
      isCentred
      style={styles.digits}
    >
      {hasHours && `${Math.floor(minutes / 60)}:`}
      {twoDigits(minutes)}:{twoDigits(seconds)}
    </Text>
  );
}

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'] },
});
