import { defaultLabels, isLabelKey, type LabelKey } from './defaults';
import { singularAndPlural, terms } from './terms';

const PLACEHOLDER = /\{\{\w+\}\}|\{\w+\}/g;

function capitalise(word: string): string {
  return word.charAt(0).toUpperCase() + word.slice(1);
}

/** "Bank Shifts" becomes "bank shifts", and "NHS Shifts" "NHS shifts". */
function midSentence(name: string): string {
  return name.replace(/\S+/g, word => {
    const lower = word.toLowerCase();
    return word === capitalise(lower) ? lower : word;
  });
}

function termPlaceholders(labels: Record<LabelKey, string>) {
  const names = new Map<string, string>();
  for (const term of Object.keys(terms).filter(isLabelKey)) {
    names.set(`{${capitalise(term)}}`, labels[term]);
    names.set(`{${term}}`, midSentence(labels[term]));
  }
  return names;
}

/** An agency's labels over the defaults, with its names for things filled in. */
export function resolveLabels(
  agencyLabels: Record<string, string>,
): Record<LabelKey, string> {
  const own = (key: LabelKey) => agencyLabels[key]?.trim();
  const keys = Object.keys(defaultLabels).filter(isLabelKey);
  const labels = { ...defaultLabels };

  for (const key of keys) labels[key] = own(key) || labels[key];
  for (const [one, many] of singularAndPlural) {
    labels[one] = own(one) || own(many) || labels[one];
    labels[many] = own(many) || own(one) || labels[many];
  }

  const names = termPlaceholders(labels);
  for (const key of keys) {
    labels[key] = labels[key].replace(PLACEHOLDER, at => names.get(at) ?? at);
  }
  return labels;
}

/** Why this wording would break a screen, or null when it is safe. */
export function labelProblem(key: string, wording: string): string | null {
  if (!isLabelKey(key)) return 'There is no such label.';

  const allowed = new Set(defaultLabels[key].match(PLACEHOLDER));
  if (!(key in terms)) {
    termPlaceholders(defaultLabels).forEach((_, name) => allowed.add(name));
  }
  const unknown = wording.match(PLACEHOLDER)?.find(at => !allowed.has(at));
  if (unknown) return `${unknown} can’t be used in this label.`;

  const hasStraySyntax = /[{}]|\$t\(/.test(wording.replace(PLACEHOLDER, ''));
  return hasStraySyntax ? 'A placeholder here is not written right.' : null;
}
