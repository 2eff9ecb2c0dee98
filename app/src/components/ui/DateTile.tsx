import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useAgency';
import { colors, radius, size, space } from '../../styles/tokens';
import { Text } from './Text';

export function DateTile({ date }: { date: string }) {
  const format = useFormat();
  return (
    <View style={styles.tile}>
      <Text variant="caption" color={colors.primaryDark}>
        {format.date(date, 'weekday')}
      </Text>
      <Text variant="heading" color={colors.primaryDark}>
        {format.date(date, 'day')}
      </Text>
      <Text variant="caption" color={colors.primaryDark}>
        {format.date(date, 'monthName')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: size.iconHuge,
    alignItems: 'center',
    padding: space.xs,
    borderRadius: radius.inner,
    backgroundColor: colors.tint,
  },
});
