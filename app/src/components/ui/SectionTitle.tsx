import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../styles/tokens';
import { Row } from './layout';
import { Text } from './Text';

/** `children` is a plain button, whose words line up with the edge of the cards. */
export function SectionTitle({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}) {
  return (
    <Row style={styles.row}>
      <Text variant="bodyStrong" role="heading">
        {title}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: space.xxxl,
    justifyContent: 'space-between',
    marginRight: -space.md,
  },
});
