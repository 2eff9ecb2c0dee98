import type { ShiftDetail } from '@rotalight/core/shifts/schemas';
import CheckCircle from 'react-native-feather/icons/CheckCircle';
import Circle from 'react-native-feather/icons/Circle';
import { useFormat, useIsModuleOn } from '../../hooks/useAgency';
import { useLabels } from '../../hooks/useLabels';
import { colors, tones } from '../../styles/tokens';
import { Card } from '../ui/Card';
import { Glyph } from '../ui/Glyph';
import { Column, Row } from '../ui/layout';
import { Text } from '../ui/Text';

function CheckpointRow({ label, time }: { label: string; time?: string }) {
  const t = useLabels();
  const name = time
    ? t('checkpoints.scannedAt', { label, time })
    : t('checkpoints.notScanned', { label });
  return (
    <Row accessible aria-label={name}>
      <Glyph
        icon={time ? CheckCircle : Circle}
        color={time ? tones.green.ink : colors.muted}
      />
      <Column fills>
        <Text variant="small">{label}</Text>
      </Column>
      <Text variant="small" color={colors.muted}>
        {time}
      </Text>
    </Row>
  );
}

/** The site's checkpoints, each ticked with the time of its last scan. */
export function Checkpoints({ shift }: { shift: ShiftDetail }) {
  const t = useLabels();
  const format = useFormat();
  const isOn = useIsModuleOn('checkpoints');
  const { checkpoints, attendance, site } = shift;
  if (!isOn || checkpoints.length === 0) return null;

  const times = new Map(
    attendance?.checkpointScans.map(scan => [
      scan.checkpointId,
      format.time(scan.at, site.timeZone),
    ]),
  );
  const scanned = checkpoints.filter(({ id }) => times.has(id)).length;

  return (
    <Card>
      <Row>
        <Column fills>
          <Text variant="bodyStrong" role="heading">
            {t('checkpoints')}
          </Text>
        </Column>
        <Text variant="small" color={colors.muted}>
          {t('checkpoints.progress', { scanned, total: checkpoints.length })}
        </Text>
      </Row>
      {checkpoints.map(({ id, label }) => (
        <CheckpointRow key={id} label={label} time={times.get(id)} />
      ))}
    </Card>
  );
}
