import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { colors } from '../../styles/tokens';
import { Column, Row, Spread } from './layout';
import { Text } from './Text';

/** Any narrower, and a word such as "Receptionist" breaks in two. */
const NARROWEST_TEXT = 96;

type Props = {
  /** An `IconTile` or a `DateTile`. */
  leading?: ReactNode;
  title: string;
  detail?: string | null;
  /** A pill or an amount. It drops under the text that it would squeeze. */
  aside?: ReactNode;
  /** A chevron or an `IconButton`. It stays at the end of the line. */
  trailing?: ReactNode;
  /** More lines under the detail. */
  children?: ReactNode;
};

/** The top line of a record's card. */
export function Summary({
  leading,
  title,
  detail,
  aside,
  trailing,
  children,
}: Props) {
  const flexBasis = NARROWEST_TEXT * useWindowDimensions().fontScale;
  return (
    <Row>
      {leading}
      <Spread fills>
        <Column style={[styles.text, { flexBasis }]}>
          <Text variant="bodyStrong">{title}</Text>
          {detail ? (
            <Text variant="small" color={colors.muted} numberOfLines={2}>
              {detail}
            </Text>
          ) : null}
          {children}
        </Column>
        {aside ? <Column style={styles.aside}>{aside}</Column> : null}
      </Spread>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flexGrow: 1, flexShrink: 1 },
  // Yoga ignores the text's basis unless it has a flexible neighbour.
  aside: { flexShrink: 1 },
});
