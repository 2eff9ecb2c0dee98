import { isLabelKey, type LabelKey } from '../labels/defaults';

export const itemKinds = [
  'experience',
  'qualification',
  'skill',
  'result',
  'language',
] as const;
export type ItemKind = (typeof itemKinds)[number];

/** A kind has the fields that it has labels for: a language has no issuer. */
function fieldsOf<Name extends string>(kind: ItemKind, names: Name[]) {
  return names.flatMap<{ name: Name; label: LabelKey }>(name => {
    const label = `${kind}.${name}`;
    return isLabelKey(label) ? { name, label } : [];
  });
}

export function textFieldsOf(kind: ItemKind) {
  return fieldsOf(kind, ['level', 'issuer']);
}

export function dateFieldsOf(kind: ItemKind) {
  return fieldsOf(kind, ['validFrom', 'validTo']);
}
