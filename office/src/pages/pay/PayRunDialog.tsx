import { FileInput, Progress } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ImportResult } from '@rotalight/core/imports/schemas';
import {
  payRunTemplate,
  payslipFileId,
  type PayRunPreview,
} from '@rotalight/core/pay/payRuns';
import { v4 as uuid } from 'uuid';
import { CsvInput } from '../../components/CsvInput';
import { FormDialog } from '../../components/FormDialog';
import { api } from '../../services/api';
import { showDone, wordError } from '../../services/messages';
import { namedPdfs } from './namedPdfs';
import { useOneByOne } from './useOneByOne';

type Files = { csv: File | null; pdfs: File[] };

function uploadPayslip(payRunId: string, pdf: File) {
  return api
    .upload(pdf, payslipFileId(payRunId, pdf.name))
    .catch((cause: unknown) => {
      throw new Error(`${pdf.name}: ${wordError(cause)}`, { cause });
    });
}

export function PayRunDialog() {
  const form = useForm<Files>({ initialValues: { csv: null, pdfs: [] } });
  const { percent, forEach } = useOneByOne();

  async function submit({ csv, pdfs }: Files) {
    if (!csv) throw new Error('Choose the CSV of amounts first.');
    const { rows } = await api.postCsv<PayRunPreview>(
      '/admin/pay-runs/preview',
      csv,
    );
    const names = rows.map(row => row.fileName);

    const id = uuid();
    await forEach(namedPdfs(names, pdfs), pdf => uploadPayslip(id, pdf));
    const { created } = await api.postCsv<ImportResult>(
      '/admin/pay-runs',
      csv,
      { id },
    );
    showDone(`Payslips added: ${created}.`);
  }

  return (
    <FormDialog
      title="Add a pay run"
      size="lg"
      form={form}
      submitLabel="Add payslips"
      // A corrected CSV has to be chosen afresh, or the browser won't read it.
      onSubmit={files =>
        submit(files).finally(() => form.setFieldValue('csv', null))
      }
    >
      <CsvInput
        label="CSV of amounts"
        description="A row for each payslip, with the name of its PDF."
        templateName="pay-run.csv"
        template={payRunTemplate}
        {...form.getInputProps('csv')}
      />
      <FileInput
        label="PDFs"
        description="Any that the CSV doesn’t name are left out."
        placeholder="Choose the files"
        accept=".pdf"
        multiple
        {...form.getInputProps('pdfs')}
      />
      {percent !== null && <Progress aria-label="Uploading" value={percent} />}
    </FormDialog>
  );
}
