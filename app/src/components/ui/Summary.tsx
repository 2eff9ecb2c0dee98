import type { ReactNode } from 'react';
import { colors } from '../../styles/tokens';
import { Column, Row } from './layout';
import { Text } from './Text';

type Props = {
  /** An `IconTile` or a `DateTile`. */
  leading?: ReactNode;
  title: string;
  detail?: string | null;
  /** A pill, an amount or a chevron. */
  trailing?: ReactNode;
  /** More lines under the detail. */
  children?: ReactNode;
};

/** The top line of a record's card. */
export function Summary({ leading, title, detail, trailing, children }: Props) {
  return (
    <Row>
      {leading}
      <Column fills>
        <Text variant="bodyStrong">{title}</Text>
        {detail ? (
          <Text variant="small" color={colors.muted} numberOfLines={2}>
            {detail}
          </Text>
        ) : null}
        {children}
      </Column>
      {trailing}
    </Row>
  );
}
