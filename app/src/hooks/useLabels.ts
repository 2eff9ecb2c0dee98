import type { LabelKey } from '@rotalight/core/labels/defaults';
import { useTranslation } from 'react-i18next';

/** Never name a value `count`: i18next would want plural rules, which Hermes lacks. */
export type Translate = (
  key: LabelKey,
  values?: Record<string, string | number>,
) => string;

export function useLabels(): Translate {
  return useTranslation().t;
}
