import { id, shortText } from '@rotalight/core/api/fields';
import type { PageQuery } from '@rotalight/core/api/paging';
import type { FormDesign, ReportForm } from '@rotalight/core/reports/forms';
import type { NewReport } from '@rotalight/core/reports/schemas';
import sql, { empty, type Sql } from 'sql-template-tag';
import { z } from 'zod';
import type { Db } from '../../database/database';
import { readCursor, toPage } from '../../database/paging';

const sortKey = z.tuple([shortText, id]);

const formColumns = sql`
  id, agency_id as "agencyId", is_withdrawn as "isWithdrawn", version, title, fields`;

export async function selectForms(
  db: Db,
  agencyId: string,
  { cursor, limit }: PageQuery,
  { withWithdrawn = false } = {},
) {
  const after = readCursor(cursor, sortKey);
  const rows = await db.many<ReportForm>(sql`
    select ${formColumns} from report_forms
    join report_form_versions on form_id = id and version = current_version
    where agency_id = ${agencyId} and (${withWithdrawn} or not is_withdrawn)
    ${after ? sql`and (title, id) > (${after[0]}, ${after[1]})` : empty}
    order by title, id
    limit ${limit + 1}`);
  return toPage(rows, limit, form => [form.title, form.id]);
}

/** The version that a report names, or else the one in use when it was made. */
export function selectFilledForm(
  db: Db,
  agencyId: string,
  { formId, formVersion }: NewReport,
  madeAt: Date,
) {
  return db.maybeOne<ReportForm>(sql`
    select ${formColumns} from report_forms
    join report_form_versions on form_id = id
    where id = ${formId} and agency_id = ${agencyId}
      and ${formVersion ? sql`version = ${formVersion}` : sql`(version = 1 or created_at <= ${madeAt})`}
    order by version desc
    limit 1`);
}

/** Stores a design as the current version of the form that a statement returns. */
function withVersion(savingForm: Sql, design: FormDesign, now: Date) {
  return sql`
    with form as (${savingForm} returning *),
    added as (
      insert into report_form_versions (form_id, version, title, fields, created_at)
      select id, current_version, ${design.title},
        ${JSON.stringify(design.fields)}, ${now}
      from form
      returning *
    )
    select ${formColumns} from form, added`;
}

export function insertForm(
  db: Db,
  agencyId: string,
  design: FormDesign,
  now: Date,
) {
  const savingForm = sql`insert into report_forms (agency_id) values (${agencyId})`;
  return db.one<ReportForm>(withVersion(savingForm, design, now));
}

export function insertFormVersion(
  db: Db,
  agencyId: string,
  form: FormDesign & { id: string },
  now: Date,
) {
  const savingForm = sql`
    update report_forms set current_version = current_version + 1
    where id = ${form.id} and agency_id = ${agencyId}`;
  return db.maybeOne<ReportForm>(withVersion(savingForm, form, now));
}

export function updateWithdrawal(
  db: Db,
  agencyId: string,
  formId: string,
  isWithdrawn: boolean,
) {
  return db.maybeOne<ReportForm>(sql`
    update report_forms set is_withdrawn = ${isWithdrawn}
    from report_form_versions
    where id = ${formId} and agency_id = ${agencyId}
      and form_id = id and version = current_version
    returning ${formColumns}`);
}
