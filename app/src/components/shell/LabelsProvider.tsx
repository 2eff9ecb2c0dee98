import { resolveLabels } from '@rotalight/core/labels/resolve';
import { createInstance } from 'i18next';
import { useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

function createLabels(agencyLabels: Record<string, string> = {}) {
  const i18n = createInstance();
  void i18n.init({
    lng: 'en',
    resources: { en: { translation: resolveLabels(agencyLabels) } },
    initAsync: false,
    keySeparator: false,
    nsSeparator: false,
    // Nothing here is HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
}

type Props = { agencyLabels?: Record<string, string>; children: ReactNode };

export function LabelsProvider({ agencyLabels, children }: Props) {
  const i18n = useMemo(() => createLabels(agencyLabels), [agencyLabels]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}
