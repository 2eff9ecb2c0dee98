import { StyleSheet } from 'react-native';
import { useRecentDays } from '../../hooks/useRecentDays';
import { space } from '../../styles/tokens';
import { Row } from '../ui/layout';
import { Pill } from '../ui/Pill';

export function DayDivider({ date }: { date: string }) {
  const { wordDay } = useRecentDays();
  return (
    <Row style={styles.divider}>
      <Pill tone="grey" label={wordDay(date)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  divider: { justifyContent: 'center', paddingTop: space.sm },
});
