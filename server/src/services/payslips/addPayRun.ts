import { payslipFileId } from '@rotalight/core/pay/payRuns';
import { describePeriod } from '@rotalight/core/pay/period';
import type { CallerContext } from '../../context';
import { explainConstraints } from '../../database/database';
import { insertRecipients, selectOwnFiles } from '../files/queries';
import { badRows } from '../imports/openCsv';
import { notify } from '../notifications/notify';
import { alreadyAdded, previewPayRun } from './previewPayRun';
import { insertPayslips, type NewPayslip } from './queries';

async function requirePdfs(
  { db, caller }: CallerContext,
  payslips: NewPayslip[],
) {
  const fileIds = payslips.map(payslip => payslip.fileId);
  const files = await selectOwnFiles(db, caller.userId, fileIds);
  const pdfIds = new Set(
    files.filter(file => file.mime === 'application/pdf').map(file => file.id),
  );
  const lacking = payslips.filter(payslip => !pdfIds.has(payslip.fileId));
  if (lacking.length > 0) {
    throw badRows(lacking, 'file', 'It was not uploaded, or is not a PDF.');
  }
}

export async function addPayRun(
  context: CallerContext,
  payRunId: string,
  csv: string,
) {
  const { db, clock, caller } = context;
  const { rows } = await previewPayRun(context, csv);
  const payslips = rows.map(row => ({
    ...row,
    fileId: payslipFileId(payRunId, row.fileName),
  }));
  await requirePdfs(context, payslips);

  return db.transaction(async tx => {
    const added = await insertPayslips(
      tx,
      caller.agencyId,
      payslips,
      clock.now(),
    ).catch(explainConstraints({ one_payslip_a_period: alreadyAdded }));
    await insertRecipients(tx, payslips);
    await notify(
      context,
      tx,
      added.map(payslip => ({
        kind: 'payslip_added',
        userId: payslip.userId,
        recordId: payslip.id,
        summarise: format => describePeriod(format, payslip),
      })),
    );
    return { created: added.length };
  });
}
