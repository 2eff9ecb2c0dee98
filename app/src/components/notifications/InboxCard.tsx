import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLabels } from '../../hooks/useLabels';
import { useRecentDays } from '../../hooks/useRecentDays';
import { colors, space, type Tone } from '../../styles/tokens';
import { Card } from '../ui/Card';
import type { Icon } from '../ui/Glyph';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/layout';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';

type Props = {
  icon: Icon;
  tone: Tone;
  title: string;
  at: string;
  isUnread: boolean;
  onPress: () => void;
  children: ReactNode;
};

/** A news item or a notification in its list. */
export function InboxCard({
  icon,
  tone,
  title,
  at,
  isUnread,
  onPress,
  children,
}: Props) {
  const t = useLabels();
  const { wordMoment } = useRecentDays();
  return (
    <Card onPress={onPress} style={styles.card}>
      <IconTile icon={icon} tone={tone} />
      <Column fills gap="xs">
        <Text variant="bodyStrong">{title}</Text>
        {children}
        <Row style={styles.foot}>
          <Text variant="caption" color={colors.muted}>
            {wordMoment(at)}
          </Text>
          {isUnread && <Pill tone="blue" label={t('unread.mark')} />}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingBottom: space.md },
  foot: { minHeight: space.xxl, justifyContent: 'space-between' },
});
