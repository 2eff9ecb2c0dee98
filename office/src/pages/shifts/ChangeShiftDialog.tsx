import { Text } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { RotaShift } from '@rotalight/core/shifts/rota';
import { shiftTerms } from '@rotalight/core/shifts/schemas';
import { periodOn } from '@rotalight/core/shifts/series';
import { fullName } from '@rotalight/core/staff/user';
import { wallClock } from '@rotalight/core/time/zone';
import { FormDialog } from '../../components/FormDialog';
import { api } from '../../services/api';
import { ShiftFields, type ShiftValues } from './ShiftFields';
import { useSites } from './useSites';

function valuesOf(shift: RotaShift): ShiftValues {
  const { startAt, endAt, ...terms } = shiftTerms.parse(shift);
  const start = wallClock(startAt, shift.site.timeZone);
  const end = wallClock(endAt, shift.site.timeZone);
  return {
    ...terms,
    from: start.date,
    startTime: start.time,
    endTime: end.time,
  };
}

export function ChangeShiftDialog({ shift }: { shift: RotaShift }) {
  const { sites } = useSites();
  const form = useForm({ initialValues: valuesOf(shift) });

  function save({ from, startTime, endTime, ...terms }: ShiftValues) {
    const { timeZone } =
      sites.find(site => site.id === terms.siteId) ?? shift.site;
    // Untouched times aren't sent, as the clocks show some of them twice.
    const isMoved = ['siteId', 'from', 'startTime', 'endTime'].some(field =>
      form.isDirty(field),
    );
    const period = isMoved
      ? periodOn(from, { startTime, endTime }, timeZone)
      : {};
    return api.patch(`/admin/shifts/${shift.id}`, { ...terms, ...period });
  }

  return (
    <FormDialog
      title="Change shift"
      size="lg"
      form={form}
      submitLabel="Save"
      onSubmit={save}
    >
      <ShiftFields form={form} />
      {shift.assignee && (
        <Text size="sm" c="dimmed">
          {fullName(shift.assignee)} will be told of the change.
        </Text>
      )}
    </FormDialog>
  );
}
