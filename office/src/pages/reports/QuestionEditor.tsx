import {
  ActionIcon,
  Checkbox,
  Fieldset,
  Group,
  NativeSelect,
  TagsInput,
  TextInput,
} from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { fieldTypes, type FormDesign } from '@rotalight/core/reports/forms';
import { Trash2 } from 'react-feather';
import { MoveButtons } from '../../components/MoveButtons';

const typeNames = {
  shortText: 'Short text',
  longText: 'Long text',
  number: 'Number',
  date: 'Date',
  yesNo: 'Yes or no',
  choice: 'One choice',
};

type Props = { form: UseFormReturnType<FormDesign>; index: number };

export function QuestionEditor({ form, index }: Props) {
  const { fields } = form.values;
  const path = `fields.${index}`;

  return (
    <Fieldset legend={`Question ${index + 1}`} p="sm" pt={0}>
      <Group align="flex-start" gap="sm">
        <TextInput
          label="Wording"
          required
          flex="1 1 200px"
          {...form.getInputProps(`${path}.label`)}
        />
        <NativeSelect
          label="Answer"
          data={fieldTypes.map(value => ({ value, label: typeNames[value] }))}
          {...form.getInputProps(`${path}.type`)}
        />
        <Group gap={4} mt={28}>
          <Checkbox
            label="Required"
            mr="xs"
            {...form.getInputProps(`${path}.required`, { type: 'checkbox' })}
          />
          <MoveButtons
            name={`question ${index + 1}`}
            index={index}
            count={fields.length}
            onMove={move => form.reorderListItem('fields', move)}
          />
          <ActionIcon
            variant="light"
            color="red"
            aria-label={`Remove question ${index + 1}`}
            disabled={fields.length === 1}
            onClick={() => form.removeListItem('fields', index)}
          >
            <Trash2 size={16} />
          </ActionIcon>
        </Group>
      </Group>
      {fields[index]?.type === 'choice' && (
        <TagsInput
          label="Options"
          description="Press Enter after each."
          mt="xs"
          splitChars={[]}
          {...form.getInputProps(`${path}.options`)}
        />
      )}
    </Fieldset>
  );
}
