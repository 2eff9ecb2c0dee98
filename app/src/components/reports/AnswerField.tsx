import { yesAndNo } from '@rotalight/core/reports/answers';
import type { ReportField } from '@rotalight/core/reports/forms';
import { useController, type Control } from 'react-hook-form';
import { Platform } from 'react-native';
import AlignLeft from 'react-native-feather/icons/AlignLeft';
import Hash from 'react-native-feather/icons/Hash';
import List from 'react-native-feather/icons/List';
import Type from 'react-native-feather/icons/Type';
import { useLabels } from '../../hooks/useLabels';
import type {
  CheckedReport,
  TypedReport,
} from '../../services/reports/reportForm';
import { ChoiceField } from '../ui/ChoiceField';
import { DateField } from '../ui/DateField';
import { FieldFrame, type FieldProps } from '../ui/FieldFrame';
import { Segments } from '../ui/Segments';
import { TextField } from '../ui/TextField';

// The number pads of iOS have no minus sign.
const SIGNED_KEYBOARD =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** An optional answer is taken back by tapping it again. */
function YesNoField({
  control,
  name,
  label,
  isOptional,
}: FieldProps<TypedReport, CheckedReport, string | null> & {
  isOptional: boolean;
}) {
  const t = useLabels();
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  return (
    <FieldFrame ref={ref} label={label} error={fieldState.error?.message}>
      <Segments
        options={yesAndNo.map(value => ({
          value,
          label: t(`report.${value}`),
        }))}
        chosen={field.value}
        onChoose={value =>
          field.onChange(isOptional && value === field.value ? null : value)
        }
      />
    </FieldFrame>
  );
}

type Props = {
  control: Control<TypedReport, unknown, CheckedReport>;
  question: ReportField;
};

export function AnswerField({ control, question }: Props) {
  const t = useLabels();
  const { key, label, type, options, required } = question;
  const field = {
    control,
    name: `answers.${key}`,
    label: required ? label : t('report.optionalField', { label }),
  } as const;

  switch (type) {
    case 'shortText':
      return <TextField {...field} icon={Type} />;
    case 'longText':
      return <TextField {...field} icon={AlignLeft} multiline />;
    case 'number':
      return (
        <TextField {...field} icon={Hash} keyboardType={SIGNED_KEYBOARD} />
      );
    case 'date':
      return <DateField {...field} isOptional={!required} />;
    case 'yesNo':
      return <YesNoField {...field} isOptional={!required} />;
    case 'choice':
      return (
        <ChoiceField
          {...field}
          icon={List}
          options={options.map(value => ({ value, label: value }))}
          isOptional={!required}
        />
      );
  }
}
