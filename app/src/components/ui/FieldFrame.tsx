import { isLabelKey } from '@rotalight/core/labels/defaults';
import type { ReactNode } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useLabels } from '../../hooks/useLabels';
import { colors } from '../../styles/tokens';
import { Column } from './layout';
import { Text } from './Text';

/** What ties a field to its place in a react-hook-form. */
export type FieldProps<Values extends FieldValues, Output, Value> = {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Value | undefined>;
  label: string;
};

type Props = {
  label: string;
  /** A label's key from a schema, or the server's own words. */
  error?: string;
  children: ReactNode;
};

/** A field's label above it and its error below. */
export function FieldFrame({ label, error, children }: Props) {
  const t = useLabels();
  return (
    <Column gap="sm">
      <Text variant="smallStrong">{label}</Text>
      {children}
      {error ? (
        <Text variant="small" color={colors.danger} role="alert">
          {isLabelKey(error) ? t(error) : error}
        </Text>
      ) : null}
    </Column>
  );
}
