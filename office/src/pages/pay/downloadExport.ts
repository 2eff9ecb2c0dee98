import type { PayrollExport } from '@rotalight/core/pay/exports';
import { api } from '../../services/api';
import { saveFile } from '../../services/saveFile';

export async function downloadExport({
  id,
  number,
  kind,
  upTo,
}: PayrollExport) {
  const csv = await api.getFile(`/admin/payroll/exports/${id}/csv`);
  saveFile(`export-${number}-${kind}-to-${upTo}.csv`, csv);
}
