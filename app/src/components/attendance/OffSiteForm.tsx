import { zodResolver } from '@hookform/resolvers/zod';
import { freeText, says } from '@rotalight/core/api/fields';
import { metresBetween } from '@rotalight/core/attendance/fence';
import type { Site } from '@rotalight/core/sites/schemas';
import { useForm } from 'react-hook-form';
import AlignLeft from 'react-native-feather/icons/AlignLeft';
import LogIn from 'react-native-feather/icons/LogIn';
import MapPin from 'react-native-feather/icons/MapPin';
import RefreshCw from 'react-native-feather/icons/RefreshCw';
import { z } from 'zod';
import { useLabels, type Translate } from '../../hooks/useLabels';
import { useDevice } from '../../hooks/useServices';
import type { Whereabouts } from '../../services/attendance/locate';
import { submitForm } from '../../utils/submitForm';
import { wordDistance } from '../../utils/wording';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Footer } from '../ui/Footer';
import { Scroll } from '../ui/Scroll';
import { TextField } from '../ui/TextField';

const reasonSchema = z.object({
  reason: freeText.min(1, says('invalid.reason')),
});

function explain(t: Translate, site: Site, whereabouts: Whereabouts) {
  if (typeof whereabouts === 'string') {
    return {
      title: t(`checkIn.${whereabouts}`),
      hint: t(`checkIn.${whereabouts}Hint`),
    };
  }
  return {
    title: t('checkIn.outside', {
      distance: wordDistance(t, metresBetween(site, whereabouts)),
      site: site.name,
    }),
    hint: t('checkIn.outsideHint', {
      radius: wordDistance(t, site.geofenceRadiusM),
      accuracy: wordDistance(t, whereabouts.accuracyM),
    }),
  };
}

type Props = {
  site: Site;
  whereabouts: Whereabouts;
  onTryAgain: () => Promise<void>;
  onChangeReason: (reason: string) => void;
  onSubmit: (reason: string) => Promise<void>;
};

/** Says why the phone doesn't place the worker on site, and takes their reason. */
export function OffSiteForm({
  site,
  whereabouts,
  onTryAgain,
  onChangeReason,
  onSubmit,
}: Props) {
  const t = useLabels();
  const { system } = useDevice();
  const form = useForm({
    resolver: zodResolver(reasonSchema),
    defaultValues: { reason: '' },
  });

  return (
    <>
      <Scroll>
        <EmptyState icon={MapPin} {...explain(t, site, whereabouts)}>
          <Button
            look="soft"
            icon={RefreshCw}
            label={t('checkIn.tryAgain')}
            onPress={onTryAgain}
          />
          {whereabouts === 'denied' && (
            <Button
              look="plain"
              label={t('action.openSettings')}
              onPress={() => system.openSettings()}
            />
          )}
        </EmptyState>
        <TextField
          control={form.control}
          name="reason"
          label={t('checkIn.reason')}
          placeholder={t('checkIn.reasonHint')}
          icon={AlignLeft}
          multiline
          onChangeText={onChangeReason}
        />
      </Scroll>
      <Footer>
        <Button
          icon={LogIn}
          label={t('checkIn.withReason')}
          onPress={submitForm(form, ({ reason }) => onSubmit(reason))}
        />
      </Footer>
    </>
  );
}
