import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { useLabels } from '../../hooks/useLabels';
import { colors } from '../../styles/tokens';
import { Text } from './Text';

/** For the footer of a long form, where a field's error may be out of sight. */
export function FormErrorHint<Values extends FieldValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  const t = useLabels();
  const { errors } = useFormState({ control });
  if (Object.keys(errors).length === 0) return null;

  return (
    <Text variant="small" color={colors.danger} isCentred>
      {t('invalid.form')}
    </Text>
  );
}
