import type { Shift } from '@rotalight/core/shifts/schemas';
import { DAY_MS, toMs } from '@rotalight/core/time/dates';
import { useWatch, type FieldValues } from 'react-hook-form';
import Briefcase from 'react-native-feather/icons/Briefcase';
import { useFormat } from '../../hooks/useAgency';
import { useLabels } from '../../hooks/useLabels';
import { useNow } from '../../hooks/useNow';
import { useMyShifts } from '../../hooks/useShifts';
import { ChoiceField } from '../ui/ChoiceField';
import type { FieldProps } from '../ui/FieldFrame';

/** Offers the worker's recent shifts and those of the coming day, newest first. */
export function LinkedShiftField<Values extends FieldValues, Output>(
  field: Omit<FieldProps<Values, Output, string | null>, 'label'>,
) {
  const t = useLabels();
  const format = useFormat();
  const now = useNow();
  const linkedId = useWatch(field);
  const shifts = useMyShifts().data ?? [];

  const isOffered = (shift: Shift) =>
    shift.id === linkedId ||
    (shift.status !== 'requested' && toMs(shift.startAt) < toMs(now) + DAY_MS);
  const options = shifts.filter(isOffered).map(({ site, ...shift }) => ({
    value: shift.id,
    label: `${format.day(shift.startAt, 'short', site.timeZone)}, ${site.name}`,
    detail: `${shift.role}, ${format.times(shift, site.timeZone)}`,
  }));
  if (options.length === 0) return null;

  return (
    <ChoiceField
      {...field}
      label={t('shift')}
      icon={Briefcase}
      options={options.reverse()}
      isOptional
    />
  );
}
