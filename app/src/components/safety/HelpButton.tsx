import type { ShiftDetail } from '@rotalight/core/shifts/schemas';
import type { StyleProp, ViewStyle } from 'react-native';
import AlertTriangle from 'react-native-feather/icons/AlertTriangle';
import { useDialogs } from '../../hooks/useDialogs';
import { useLabels } from '../../hooks/useLabels';
import { useSafety } from '../../hooks/useSafety';
import { Button } from '../ui/Button';

type Props = { shift?: ShiftDetail; style?: StyleProp<ViewStyle> };

/** It asks once, as a pocket or a slip could tap it. */
export function HelpButton({ shift, style }: Props) {
  const t = useLabels();
  const dialogs = useDialogs();
  const { askForHelp } = useSafety();

  async function confirmAndAsk() {
    const isSure = await dialogs.confirm({
      title: t('help.confirmTitle'),
      message: t('help.confirmMessage'),
      confirmLabel: t('help.confirm'),
      isDestructive: true,
    });
    if (isSure) await askForHelp({ shift });
  }

  return (
    <Button
      isSmall
      look="softDanger"
      icon={AlertTriangle}
      label={t('help.action')}
      style={style}
      onPress={confirmAndAsk}
    />
  );
}
