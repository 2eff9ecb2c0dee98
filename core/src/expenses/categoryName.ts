import { isLabelKey, type LabelKey } from '../labels/defaults';

/** A built-in category has a label. An agency's own reads as it was typed. */
export function categoryName(
  category: string,
  wordingOf: (key: LabelKey) => string,
): string {
  const key = `expense.category.${category}`;
  return isLabelKey(key) ? wordingOf(key) : category;
}
