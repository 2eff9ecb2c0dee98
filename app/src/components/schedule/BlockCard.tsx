import type { Block } from '@rotalight/core/availability/schemas';
import Check from 'react-native-feather/icons/Check';
import MoreHorizontal from 'react-native-feather/icons/MoreHorizontal';
import Slash from 'react-native-feather/icons/Slash';
import { useFormat } from '../../hooks/useAgency';
import { useBlockMenu } from '../../hooks/useBlockMenu';
import { useLabels } from '../../hooks/useLabels';
import { colors } from '../../styles/tokens';
import { wordDates, wordHours, wordRepeat } from '../../utils/scheduleWording';
import { Card } from '../ui/Card';
import { Glyph } from '../ui/Glyph';
import { IconTile } from '../ui/IconTile';
import { Summary } from '../ui/Summary';
import { Text } from '../ui/Text';

const tiles = {
  available: { icon: Check, tone: 'green' },
  unavailable: { icon: Slash, tone: 'grey' },
} as const;

/** A block as it falls on one date. */
export function BlockCard({ block, date }: { block: Block; date: string }) {
  const t = useLabels();
  const format = useFormat();
  const openMenu = useBlockMenu(block, date);
  const { fromDate: from, toDate: to } = block;
  const range = from === to ? null : wordDates(format, { from, to });
  const when = block.repeat ? wordRepeat(t, format, block) : range;

  return (
    <Card onPress={openMenu}>
      <Summary
        leading={<IconTile {...tiles[block.kind]} />}
        title={t(`availability.${block.kind}`)}
        trailing={<Glyph icon={MoreHorizontal} color={colors.muted} />}
      >
        <Text variant="small">{wordHours(t, format, block, date)}</Text>
        {when ? (
          <Text variant="small" color={colors.muted}>
            {when}
          </Text>
        ) : null}
      </Summary>
    </Card>
  );
}
