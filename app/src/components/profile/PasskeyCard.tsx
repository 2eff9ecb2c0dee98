import type { Passkey } from '@rotalight/core/passkeys/schemas';
import Key from 'react-native-feather/icons/Key';
import Trash2 from 'react-native-feather/icons/Trash2';
import { useFormat } from '../../hooks/useAgency';
import { useDialogs } from '../../hooks/useDialogs';
import { useLabels } from '../../hooks/useLabels';
import { useRemovePasskey } from '../../hooks/usePasskeys';
import { colors } from '../../styles/tokens';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { Summary } from '../ui/Summary';

export function PasskeyCard({ passkey }: { passkey: Passkey }) {
  const t = useLabels();
  const format = useFormat();
  const dialogs = useDialogs();
  const removePasskey = useRemovePasskey();
  const added = { date: format.day(passkey.createdAt, 'medium') };

  async function remove() {
    const isSure = await dialogs.confirm({
      title: t('passkey.removeTitle'),
      message: t('passkey.removeMessage'),
      confirmLabel: t('profile.remove'),
      isDestructive: true,
    });
    if (isSure) await removePasskey(passkey.id);
  }

  return (
    <Card>
      <Summary
        leading={<IconTile icon={Key} />}
        title={t('passkey.addedOn', added)}
        detail={
          passkey.lastUsedAt
            ? t('passkey.lastUsedOn', {
                date: format.day(passkey.lastUsedAt, 'medium'),
              })
            : t('passkey.neverUsed')
        }
        trailing={
          <IconButton
            icon={Trash2}
            color={colors.danger}
            label={t('passkey.remove', added)}
            onPress={remove}
          />
        }
      />
    </Card>
  );
}
