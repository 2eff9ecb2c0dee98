import {
  Checkbox,
  Divider,
  Group,
  NativeSelect,
  NumberInput,
  SimpleGrid,
  TextInput,
} from '@mantine/core';
import { useForm } from '@mantine/form';
import { weekdayOf, weekOf } from '@rotalight/core/time/week';
import { FormDialog } from '../../components/FormDialog';
import { useFormat } from '../../hooks/useAgency';
import { api } from '../../services/api';
import { showDone } from '../../services/messages';
import { ShiftFields, type ShiftValues } from './ShiftFields';

type Values = ShiftValues & {
  headcount: number;
  repeat: 'Never' | 'Weekly';
  weekdays: string[];
  to: string;
};

type Props = {
  date: string;
  onAdded: (firstDate: string) => void;
};

export function NewShiftsDialog({ date, onAdded }: Props) {
  const format = useFormat();
  const form = useForm<Values>({
    initialValues: {
      role: '',
      siteId: '',
      from: date,
      startTime: '09:00',
      endTime: '17:00',
      payRate: '',
      rateUnit: 'hour',
      breakMin: 0,
      notes: '',
      loneWorker: false,
      needsApproval: false,
      headcount: 1,
      repeat: 'Never',
      weekdays: [],
      to: '',
    },
  });
  const isWeekly = form.getValues().repeat === 'Weekly';

  async function add(values: Values) {
    const days = isWeekly
      ? { weekdays: values.weekdays.map(Number) }
      : { weekdays: [weekdayOf(values.from)], to: values.from };
    const { created } = await api.post<{ created: number }>(
      '/admin/shifts/series',
      { ...values, ...days },
    );
    showDone(`Shifts added: ${created}.`);
    onAdded(values.from);
  }

  return (
    <FormDialog
      title="Add shifts"
      size="lg"
      form={form}
      submitLabel="Add"
      onSubmit={add}
    >
      <ShiftFields form={form} />
      <Divider />
      <SimpleGrid cols={{ xs: 3 }}>
        <NumberInput
          label="People needed"
          required
          min={1}
          allowDecimal={false}
          {...form.getInputProps('headcount')}
        />
        <NativeSelect
          label="Repeat"
          data={['Never', 'Weekly']}
          {...form.getInputProps('repeat')}
        />
        {isWeekly && (
          <TextInput
            type="date"
            label="Until"
            required
            {...form.getInputProps('to')}
          />
        )}
      </SimpleGrid>
      {isWeekly && (
        <Checkbox.Group
          label="On these days"
          required
          {...form.getInputProps('weekdays')}
        >
          <Group my="xs">
            {weekOf(date).dates.map(day => (
              <Checkbox
                key={day}
                value={String(weekdayOf(day))}
                label={format.date(day, 'weekday')}
              />
            ))}
          </Group>
        </Checkbox.Group>
      )}
    </FormDialog>
  );
}
