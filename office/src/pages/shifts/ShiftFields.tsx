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
import { RateFields } from './RateFields';
import { useSites } from './useSites';

export type ShiftValues = Omit<ShiftSeries, 'to' | 'weekdays' | 'headcount'>;

export function ShiftFields<Values extends ShiftValues>({
  form,
}: {
  form: UseFormReturnType<Values>;
}) {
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
        <RateFields form={form} />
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
