import { useAccount } from '../../hooks/useAccount';
import { useFormat } from '../../hooks/useAgency';
import { useDialogs } from '../../hooks/useDialogs';
import { useLabels } from '../../hooks/useLabels';
import { useWriteOrigin } from '../../hooks/useWriteOrigin';
import { writeKinds, type Write } from '../../services/outbox/writeKinds';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Column, Row } from '../ui/layout';
import { Summary } from '../ui/Summary';
import { Text } from '../ui/Text';
import { RefusalNotice } from './RefusalNotice';
import { WritePill } from './WritePill';

export function WriteCard({ write }: { write: Write }) {
  const t = useLabels();
  const format = useFormat();
  const dialogs = useDialogs();
  const { outbox } = useAccount();
  const { icon, detail, open } = useWriteOrigin(write);
  const { at } = write.body;

  async function confirmAndDiscard() {
    const isSure = await dialogs.confirm({
      title: t('outbox.discardTitle'),
      message: t('outbox.discardMessage'),
      confirmLabel: t('discard.confirm'),
      isDestructive: true,
    });
    if (isSure) await outbox.discard(write);
  }

  return (
    <Card>
      <Summary
        leading={<IconTile icon={icon} />}
        title={t(writeKinds[write.kind].label)}
        detail={`${format.day(at, 'short')} ${format.time(at)}`}
        aside={<WritePill write={write} />}
      />
      {detail ? (
        <Text variant="small" numberOfLines={3}>
          {detail}
        </Text>
      ) : null}
      <RefusalNotice write={write} />
      {write.refusal && (
        <Row gap="sm">
          <Column fills>
            <Button
              isSmall
              look="softDanger"
              label={t('discard.confirm')}
              onPress={confirmAndDiscard}
            />
          </Column>
          {open && (
            <Column fills>
              <Button isSmall label={t('outbox.open')} onPress={open} />
            </Column>
          )}
        </Row>
      )}
    </Card>
  );
}
