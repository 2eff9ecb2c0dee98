import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import ChevronRight from 'react-native-feather/icons/ChevronRight';
import type { Action } from '../../hooks/useAction';
import { colors, size } from '../../styles/tokens';
import { Glyph, type Icon } from '../ui/Glyph';
import { IconTile } from '../ui/IconTile';
import { Summary } from '../ui/Summary';
import { Touchable } from '../ui/Touchable';

type Props = {
  icon: Icon;
  title: string;
  detail?: string;
  onPress: Action;
  children?: ReactNode;
};

/** Leads from the profile to one of its sections. */
export function SectionRow({ icon, onPress, ...summary }: Props) {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <Summary
        {...summary}
        leading={<IconTile icon={icon} />}
        trailing={<Glyph icon={ChevronRight} color={colors.muted} />}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.button, justifyContent: 'center' },
});
