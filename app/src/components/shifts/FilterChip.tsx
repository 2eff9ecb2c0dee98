import { ActivityIndicator, StyleSheet } from 'react-native';
import ChevronDown from 'react-native-feather/icons/ChevronDown';
import type { Action } from '../../hooks/useAction';
import { useLabels } from '../../hooks/useLabels';
import { colors, radius, size, space } from '../../styles/tokens';
import { Glyph } from '../ui/Glyph';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type Props = {
  filter: string;
  /** Shown in place of the filter's name. */
  choice: string | undefined;
  isBusy?: boolean;
  onPress: Action;
};

export function FilterChip({ filter, choice, isBusy, onPress }: Props) {
  const t = useLabels();
  const ink = choice ? colors.primaryDark : colors.text;
  return (
    <Touchable
      aria-label={choice ? t('filter.chosen', { filter, choice }) : filter}
      onPress={onPress}
      style={[styles.chip, choice ? styles.chosen : null]}
    >
      <Text variant={choice ? 'smallStrong' : 'small'} color={ink}>
        {choice ?? filter}
      </Text>
      {isBusy ? (
        <ActivityIndicator color={ink} />
      ) : (
        <Glyph icon={ChevronDown} color={ink} size={size.iconSmall} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: size.line,
    borderColor: colors.border,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.tint },
});
