import { useState } from 'react';
import { useDialogs } from '../../hooks/useDialogs';
import { useLabels } from '../../hooks/useLabels';
import { useDevice } from '../../hooks/useServices';
import { useShiftFilters } from '../../hooks/useShiftFilters';
import { roughly } from '../../services/shifts/filters';
import { showToast } from '../../utils/showToast';
import { FilterChip } from './FilterChip';

const DISTANCES_KM = [2, 5, 10, 25, 50, 100];
const ANY = 0;

export function DistanceFilter() {
  const t = useLabels();
  const dialogs = useDialogs();
  const { location, system } = useDevice();
  const { filters, change } = useShiftFilters();
  const [isLocating, setIsLocating] = useState(false);
  const word = (km: number) => t('unit.kilometres', { n: km });

  async function offerSettings() {
    const wantsSettings = await dialogs.confirm({
      title: t('filter.distance.denied'),
      message: t('filter.distance.deniedHint'),
      confirmLabel: t('action.openSettings'),
    });
    if (wantsSettings) await system.openSettings();
  }

  async function limitTo(withinKm: number) {
    if (!(await location.requestPermission())) return offerSettings();
    setIsLocating(true);
    const fix = await location.getFix().finally(() => setIsLocating(false));
    if (fix) change({ withinKm, position: roughly(fix) });
    else showToast('error', t('filter.distance.noFix'));
  }

  async function choose() {
    const answer = await dialogs.choose({
      title: t('filter.distance'),
      options: [
        { value: ANY, label: t('filter.distance.any') },
        ...DISTANCES_KM.map(value => ({
          value,
          label: t('filter.distance.within', { distance: word(value) }),
        })),
      ],
      chosen: filters.withinKm ?? ANY,
    });
    if (answer === ANY) change({ withinKm: undefined });
    else if (answer) await limitTo(answer);
  }

  return (
    <FilterChip
      filter={t('filter.distance')}
      choice={filters.withinKm ? word(filters.withinKm) : undefined}
      isBusy={isLocating}
      onPress={choose}
    />
  );
}
