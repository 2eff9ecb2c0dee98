import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';
import Calendar from 'react-native-feather/icons/Calendar';
import Clock from 'react-native-feather/icons/Clock';
import type { DatePickerProps } from '../../device/types';
import { useFormat } from '../../hooks/useAgency';
import { useLabels } from '../../hooks/useLabels';
import { useDevice } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import type { FieldProps } from './FieldFrame';
import { PickerBox } from './PickerBox';

const FIRST_TIME_OFFERED = '09:00';

type Props<Values extends FieldValues, Output> = FieldProps<
  Values,
  Output,
  string | null
> &
  Partial<Pick<DatePickerProps, 'mode' | 'earliest' | 'latest'>> & {
    isOptional?: boolean;
  };

/** A `YYYY-MM-DD` date or an `HH:mm` time, from the platform's picker. Null when cleared. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  mode = 'date',
  isOptional,
  ...bounds
}: Props<Values, Output>) {
  const t = useLabels();
  const format = useFormat();
  const today = useToday();
  const { DatePicker } = useDevice();
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const value: string | undefined = field.value || undefined;
  const isDate = mode === 'date';

  return (
    <>
      <PickerBox
        ref={ref}
        label={label}
        icon={isDate ? Calendar : Clock}
        shown={value && isDate ? format.date(value, 'medium') : value}
        error={fieldState.error?.message}
        onOpen={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
        onClear={isOptional ? () => field.onChange(null) : undefined}
      />
      {isOpen && (
        <DatePicker
          {...bounds}
          mode={mode}
          value={
            value ?? (isDate ? (bounds.earliest ?? today) : FIRST_TIME_OFFERED)
          }
          title={label}
          doneLabel={t('action.done')}
          cancelLabel={t('action.cancel')}
          onPick={picked => {
            setIsOpen(false);
            field.onChange(picked);
          }}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
