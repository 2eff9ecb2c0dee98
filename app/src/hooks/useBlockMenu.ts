import { useNavigation } from '@react-navigation/native';
import type { Block } from '@rotalight/core/availability/schemas';
import Edit2 from 'react-native-feather/icons/Edit2';
import MinusCircle from 'react-native-feather/icons/MinusCircle';
import Repeat from 'react-native-feather/icons/Repeat';
import Trash2 from 'react-native-feather/icons/Trash2';
import { wordDates } from '../utils/scheduleWording';
import { showToast } from '../utils/showToast';
import { useFormat } from './useAgency';
import { useBlockChanges } from './useAvailability';
import { useDialogs } from './useDialogs';
import { useLabels } from './useLabels';

const singleActions = [
  { value: 'editBlock', icon: Edit2 },
  { value: 'removeBlock', icon: Trash2 },
] as const;

const repeatActions = [
  { value: 'editDay', icon: Edit2 },
  { value: 'editRepeat', icon: Repeat },
  { value: 'removeDay', icon: MinusCircle },
  { value: 'removeRepeat', icon: Trash2 },
] as const;

/** Asks what to do with a block, and does it. */
export function useBlockMenu(block: Block, date: string) {
  const t = useLabels();
  const format = useFormat();
  const dialogs = useDialogs();
  const navigation = useNavigation();
  const changes = useBlockChanges();

  const confirmRemovingRepeat = () =>
    dialogs.confirm({
      title: t('availability.removeRepeatTitle'),
      confirmLabel: t('availability.removeBlock'),
      isDestructive: true,
    });

  return async function openMenu() {
    const isRange = !block.repeat && block.fromDate !== block.toDate;
    const action = await dialogs.choose({
      title: isRange
        ? wordDates(format, { from: block.fromDate, to: block.toDate })
        : format.date(date, 'long'),
      options: (block.repeat ? repeatActions : singleActions).map(each => ({
        ...each,
        label: t(`availability.${each.value}`),
      })),
    });
    if (!action) return;

    const isOneDay = action === 'editDay' || action === 'removeDay';
    const target = { block, date, isOneDay };
    if (action.startsWith('edit'))
      return navigation.navigate('Availability', target);

    if (action === 'removeRepeat' && !(await confirmRemovingRepeat())) return;
    await changes.remove(target);
    showToast('success', t('availability.removed'));
  };
}
