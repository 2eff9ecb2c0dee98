import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Action } from '../../hooks/useAction';
import { colors, radius, shadow, size, space } from '../../styles/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  title?: string;
  onPress?: Action;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function Card({ title, onPress, style, children }: Props) {
  const content = (
    <>
      {title ? (
        <Text variant="bodyStrong" role="heading">
          {title}
        </Text>
      ) : null}
      {children}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={[styles.card, style]}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.card, style]}>{content}</View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: size.line,
    borderColor: colors.border,
    backgroundColor: colors.white,
    boxShadow: shadow.card,
  },
});
