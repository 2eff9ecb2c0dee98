import { readFile } from 'node:fs/promises';
import {
  expect,
  type FileChooser,
  type Locator,
  type Page,
} from '@playwright/test';
import type { Client } from '../testing/client';

/** Leaves the browser signed in to the office, as from an earlier visit. */
export async function rememberSignIn(page: Page, { id, tokens }: Client) {
  await page.addInitScript(
    json => localStorage.setItem('rotalight.office', json),
    JSON.stringify({ ...tokens, user: { id } }),
  );
}

/** Of two buttons with one name, the dialog's comes last. */
export function press(within: Page | Locator, name: string | RegExp) {
  return within.getByRole('button', { name, exact: true }).last().click();
}

/** Each field is named by the start of its label. */
export async function fillIn(
  within: Page | Locator,
  fields: Record<string, string>,
) {
  for (const [label, value] of Object.entries(fields))
    await within
      .getByLabel(new RegExp(`^${label}`))
      .first()
      .fill(value);
}

export async function submitDialog(
  page: Page,
  fields: Record<string, string>,
  button: string,
) {
  const dialog = page.getByRole('dialog');
  await fillIn(dialog, fields);
  await press(dialog, button);
  await expect(dialog).toBeHidden();
}

/** Resolves to the text of the file that the button saves. */
export async function download(page: Page, button: string) {
  const [file] = await Promise.all([
    page.waitForEvent('download'),
    press(page, button),
  ]);
  return readFile(await file.path(), 'utf8');
}

export async function chooseFile(
  page: Page,
  label: string,
  file: Parameters<FileChooser['setFiles']>[0],
) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByLabel(label).click(),
  ]);
  await chooser.setFiles(file);
}

export function aCsv(text: string) {
  return { name: 'rows.csv', mimeType: 'text/csv', buffer: Buffer.from(text) };
}
