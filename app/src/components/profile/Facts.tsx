import type { Fact } from '@rotalight/core/profile/facts';
import { useLabels } from '../../hooks/useLabels';
import { DetailRow } from '../ui/DetailRow';

export function Facts({ facts }: { facts: Fact[] }) {
  const t = useLabels();
  return facts.map(({ label, value }) => (
    <DetailRow
      key={label}
      label={t(label)}
      value={value ?? t('profile.notGiven')}
    />
  ));
}
