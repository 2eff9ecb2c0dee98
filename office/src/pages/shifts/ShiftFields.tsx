import {
  Checkbox,
  Group,
  NativeSelect,
  NumberInput,
  SimpleGrid,
  Textarea,
  TextInput,
} from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import type { ShiftSeries } from '@rotalight/core/shifts/series';
import { useAgency } from '../../hooks/useAgency';
import { useSites } from './useSites';

export type ShiftValues = Omit<ShiftSeries, 'to' | 'weekdays' | 'headcount'>;

const rateUnits = [
  { value: 'hour', label: 'By the hour' },
  { value: 'shift', label: 'For the shift' },
];

export function ShiftFields<Values extends ShiftValues>({
  form,
}: {
  form: UseFormReturnType<Values>;
}) {
  const { currency } = useAgency();
  const { sites, options } = useSites();
  const { siteId, startTime, endTime } = form.getValues();
  const timeZone = sites.find(site => site.id === siteId)?.timeZone;
  const sitePrompt =
    sites.length > 0 ? 'Choose a site' : 'Add one under Sites first';
  const endsNextDay = endTime !== '' && endTime <= startTime;

  return (
    <>
      <SimpleGrid cols={{ xs: 2 }}>
        <TextInput
          label="Role"
          required
          data-autofocus
          {...form.getInputProps('role')}
        />
        <NativeSelect
          label="Site"
          required
          data={[{ value: '', label: sitePrompt, disabled: true }, ...options]}
          {...form.getInputProps('siteId')}
        />
      </SimpleGrid>
      <SimpleGrid cols={{ xs: 3 }}>
        <TextInput
          type="date"
          label="Date"
          required
          {...form.getInputProps('from')}
        />
        <TextInput
          type="time"
          label="Start"
          description={timeZone && `In ${timeZone}`}
          inputWrapperOrder={['label', 'input', 'description', 'error']}
          required
          {...form.getInputProps('startTime')}
        />
        <TextInput
          type="time"
          label={endsNextDay ? 'End, the next day' : 'End'}
          required
          {...form.getInputProps('endTime')}
        />
        <TextInput
          label={`Rate (${currency})`}
          inputMode="decimal"
          required
          {...form.getInputProps('payRate')}
        />
        <NativeSelect
          label="Paid"
          data={rateUnits}
          {...form.getInputProps('rateUnit')}
        />
        <NumberInput
          label="Break (minutes)"
          required
          min={0}
          allowDecimal={false}
          {...form.getInputProps('breakMin')}
        />
      </SimpleGrid>
      <Textarea label="Notes for the worker" {...form.getInputProps('notes')} />
      <Group>
        <Checkbox
          label="Lone working"
          {...form.getInputProps('loneWorker', { type: 'checkbox' })}
        />
        <Checkbox
          label="Needs approval"
          {...form.getInputProps('needsApproval', { type: 'checkbox' })}
        />
      </Group>
    </>
  );
}
