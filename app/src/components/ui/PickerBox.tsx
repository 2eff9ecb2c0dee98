import type { RefCallBack } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import X from 'react-native-feather/icons/X';
import type { Action } from '../../hooks/useAction';
import { useLabels } from '../../hooks/useLabels';
import { colors, space } from '../../styles/tokens';
import { FieldBox } from './FieldBox';
import { FieldFrame } from './FieldFrame';
import type { Icon } from './Glyph';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  ref: RefCallBack;
  label: string;
  icon: Icon;
  shown: string | undefined;
  error: string | undefined;
  onOpen: Action;
  /** Given for a field that may be left empty. */
  onClear: Action | undefined;
};

/** A field that is filled in by picking, and not by typing. */
export function PickerBox({
  ref,
  label,
  icon,
  shown,
  error,
  onOpen,
  onClear,
}: Props) {
  const t = useLabels();
  const text = shown ?? t(onClear ? 'field.optional' : 'field.choose');
  return (
    <FieldFrame ref={ref} label={label} error={error}>
      <FieldBox icon={icon} isInvalid={Boolean(error)}>
        <Touchable
          aria-label={label}
          accessibilityValue={{ text }}
          onPress={onOpen}
          style={styles.value}
        >
          <Text color={shown ? colors.text : colors.muted}>{text}</Text>
        </Touchable>
        {onClear && shown ? (
          <View style={styles.clear}>
            <IconButton
              icon={X}
              color={colors.muted}
              label={t('action.clear', { field: label })}
              onPress={onClear}
            />
          </View>
        ) : null}
      </FieldBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  clear: { justifyContent: 'center' },
});
