import { id, instant } from '@rotalight/core/api/fields';
import type { PageQuery } from '@rotalight/core/api/paging';
import type {
  NewReport,
  Report,
  ReportQuery,
} from '@rotalight/core/reports/schemas';
import sql, { empty, type Sql } from 'sql-template-tag';
import { z } from 'zod';
import type { Caller } from '../../context';
import type { Db } from '../../database/database';
import { readCursor, toPage } from '../../database/paging';
import { fileJson } from '../files/columns';
import { linkedShiftJson } from '../shifts/columns';
import { nameJson } from '../staff/columns';

const sortKey = z.tuple([instant, id]);

const reports = sql`
  select id, sent.form_id as "formId", form_version as "formVersion", title,
    fields, user_id as "userId", shift_id as "shiftId", answers,
    submitted_at as "submittedAt", is_clock_wrong as "isClockWrong",
    ${linkedShiftJson} as shift,
    ${nameJson()} as worker,
    to_json(array(
      select ${fileJson()} from report_files where report_id = sent.id order by position
    )) as files
  from report_submissions sent
  join report_form_versions filled
    on filled.form_id = sent.form_id and version = form_version`;

export function selectOwnReport(db: Db, userId: string, reportId: string) {
  return db.maybeOne<Report>(sql`
    ${reports} where id = ${reportId} and user_id = ${userId}`);
}

async function selectPage(db: Db, which: Sql, { cursor, limit }: PageQuery) {
  const before = readCursor(cursor, sortKey);
  const rows = await db.many<Report>(sql`
    ${reports} where ${which}
    ${before ? sql`and (submitted_at, id) < (${before[0]}, ${before[1]})` : empty}
    order by submitted_at desc, id desc
    limit ${limit + 1}`);
  return toPage(rows, limit, report => [report.submittedAt, report.id]);
}

export function selectOwnReports(db: Db, userId: string, query: PageQuery) {
  return selectPage(db, sql`user_id = ${userId}`, query);
}

export function selectReports(db: Db, agencyId: string, query: ReportQuery) {
  const onForm = query.formId ? sql`and sent.form_id = ${query.formId}` : empty;
  return selectPage(db, sql`agency_id = ${agencyId} ${onForm}`, query);
}

export function insertReport(
  db: Db,
  { agencyId, userId }: Caller,
  report: NewReport & { formVersion: number; fileIds: string[] },
  made: { at: Date; isClockWrong: boolean },
) {
  return db.run(sql`
    with added as (
      insert into report_submissions (id, agency_id, user_id, form_id,
        form_version, shift_id, answers, submitted_at, device_at, is_clock_wrong)
      values (${report.id}, ${agencyId}, ${userId}, ${report.formId},
        ${report.formVersion}, ${report.shiftId ?? null},
        ${JSON.stringify(report.answers)}, ${made.at}, ${report.at},
        ${made.isClockWrong})
      on conflict (id) do nothing
      returning id
    )
    insert into report_files (report_id, file_id, position)
    select * from added, unnest(${report.fileIds}::uuid[]) with ordinality`);
}
