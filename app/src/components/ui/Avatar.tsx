import type { User } from '@rotalight/core/staff/user';
import { StyleSheet, View } from 'react-native';
import { colors, radius, size } from '../../styles/tokens';
import { Text } from './Text';

export function Avatar({
  person,
}: {
  person: Pick<User, 'firstName' | 'lastName'>;
}) {
  const initials = [person.firstName, person.lastName]
    .map(([first]) => first)
    .join('');
  return (
    <View aria-hidden style={styles.avatar}>
      <Text variant="title" color={colors.primary} allowFontScaling={false}>
        {initials.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: size.avatar,
    height: size.avatar,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.tint,
  },
});
