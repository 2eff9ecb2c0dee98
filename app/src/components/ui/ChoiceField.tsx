import { useController, type FieldValues } from 'react-hook-form';
import { useDialogs, type Option } from '../../hooks/useDialogs';
import type { FieldProps } from './FieldFrame';
import type { Icon } from './Glyph';
import { PickerBox } from './PickerBox';

type Props<Values extends FieldValues, Output> = FieldProps<
  Values,
  Output,
  string | null
> & {
  icon: Icon;
  options: readonly Option<string>[];
  isOptional?: boolean;
};

/** One of a list. Null when cleared. */
export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  icon,
  options,
  isOptional,
}: Props<Values, Output>) {
  const dialogs = useDialogs();
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });

  async function choose() {
    const value = await dialogs.choose<string>({
      title: label,
      options,
      chosen: field.value,
    });
    if (value !== null) field.onChange(value);
  }

  return (
    <PickerBox
      ref={ref}
      label={label}
      icon={icon}
      shown={options.find(option => option.value === field.value)?.label}
      error={fieldState.error?.message}
      onOpen={choose}
      onClear={isOptional ? () => field.onChange(null) : undefined}
    />
  );
}
