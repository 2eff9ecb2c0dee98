import { Anchor, FileInput, Text, type FileInputProps } from '@mantine/core';
import { saveFile } from '../services/saveFile';

type Props = FileInputProps & { templateName: string; template: string };

/** Asks for a CSV file, and offers its template. */
export function CsvInput({ templateName, template, ...input }: Props) {
  return (
    <>
      <Text>
        Fill in{' '}
        <Anchor
          component="button"
          type="button"
          underline="always"
          onClick={() => saveFile(templateName, template)}
        >
          the template
        </Anchor>{' '}
        and save it as CSV. If any row is wrong, nothing is added.
      </Text>
      <FileInput
        placeholder="Choose a file"
        accept=".csv,.tsv,.txt"
        {...input}
      />
    </>
  );
}
