import { StyleSheet, View } from 'react-native';
import type { Option } from '../../hooks/useDialogs';
import { colors, radius, size, space } from '../../styles/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props<Value> = {
  options: readonly Option<Value>[];
  chosen: Value | null | undefined;
  onChoose: (value: Value) => void;
};

/** Two or three choices side by side. */
export function Segments<Value>({ options, chosen, onChoose }: Props<Value>) {
  const isUnanswered = options.every(({ value }) => value !== chosen);
  return (
    <View role="radiogroup" style={styles.track}>
      {options.map(({ value, label }, index) => (
        <Touchable
          key={String(value)}
          role="radio"
          aria-checked={value === chosen}
          onPress={() => onChoose(value)}
          style={[
            styles.segment,
            value === chosen && styles.chosen,
            isUnanswered && index > 0 && styles.divided,
          ]}
        >
          <Text
            variant="smallStrong"
            color={value === chosen ? colors.white : colors.muted}
            isCentred
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: size.accentLine,
    borderRadius: radius.card,
    borderWidth: size.line,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  segment: {
    flex: 1,
    minHeight: size.target,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.inner,
  },
  chosen: { backgroundColor: colors.primary },
  divided: {
    borderRadius: 0,
    borderLeftWidth: size.line,
    borderLeftColor: colors.border,
  },
});
