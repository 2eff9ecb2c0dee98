import { NativeSelect, TextInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import type { Rate } from '@rotalight/core/shifts/pay';
import { useAgency } from '../../hooks/useAgency';

const rateUnits = [
  { value: 'hour', label: 'By the hour' },
  { value: 'shift', label: 'For the shift' },
];

export function RateFields<Values extends Rate>({
  form,
}: {
  form: UseFormReturnType<Values>;
}) {
  const { currency } = useAgency();
  return (
    <>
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
    </>
  );
}
