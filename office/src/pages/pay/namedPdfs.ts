import { comparableName } from '@rotalight/core/pay/payRuns';

const MOST_NAMES_SHOWN = 20;

/** The chosen PDFs that a CSV names. It throws unless each name has just one. */
export function namedPdfs(names: string[], chosen: File[]): File[] {
  const chosenNames = new Set(chosen.map(pdf => comparableName(pdf.name)));
  const missing = names.filter(name => !chosenNames.has(comparableName(name)));
  if (missing.length > 0) {
    const list = missing.slice(0, MOST_NAMES_SHOWN).join('\n');
    throw new Error(
      `PDFs that the CSV names and you have not chosen (${missing.length}):\n${list}`,
    );
  }

  const wanted = new Set(names.map(comparableName));
  const named = chosen.filter(pdf => wanted.has(comparableName(pdf.name)));
  if (named.length > names.length) {
    throw new Error('Two of the PDFs have the same name. Rename one.');
  }
  return named;
}
