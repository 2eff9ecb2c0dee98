import { zodResolver } from '@hookform/resolvers/zod';
import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { blockKind } from '@rotalight/core/availability/schemas';
import { useController, useForm } from 'react-hook-form';
import WifiOff from 'react-native-feather/icons/WifiOff';
import { DatesFields } from '../../components/schedule/DatesFields';
import { HoursFields } from '../../components/schedule/HoursFields';
import { RepeatFields } from '../../components/schedule/RepeatFields';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { Segments } from '../../components/ui/Segments';
import { Sheet } from '../../components/ui/Sheet';
import { useBlockChanges } from '../../hooks/useAvailability';
import { useClashWarning } from '../../hooks/useClashWarning';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLabels } from '../../hooks/useLabels';
import { useRecordId } from '../../hooks/useRecordId';
import { useDevice } from '../../hooks/useServices';
import {
  blockFormSchema,
  firstChoices,
  type BlockTarget,
} from '../../services/schedule/blockForm';
import { showToast } from '../../utils/showToast';
import { submitForm } from '../../utils/submitForm';

export function AvailabilityScreen({ route }: StaticScreenProps<BlockTarget>) {
  const target = route.params;
  const t = useLabels();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { system } = useDevice();
  const changes = useBlockChanges();
  const warnOfClashes = useClashWarning(target.block);
  const id = useRecordId();

  const form = useForm({
    resolver: zodResolver(blockFormSchema),
    defaultValues: firstChoices(target, system.timeZone()),
  });
  const { control } = form;
  const { isDirty } = form.formState;
  const { field: kind } = useController({ control, name: 'kind' });
  const leaveSaved = useDiscardGuard(isDirty);

  const save = submitForm(form, async terms => {
    if (!(await warnOfClashes(terms))) return;
    await changes.save(target, { ...terms, id });
    showToast('success', t('availability.saved'));
    leaveSaved();
  });

  return (
    <Sheet
      title={t(target.block ? 'availability.edit' : 'availability.set')}
      canSwipeAway={!isDirty}
      onClose={() => navigation.goBack()}
    >
      {!isOnline && (
        <Notice tone="amber" icon={WifiOff} message={t('error.unreachable')} />
      )}
      <Segments
        options={blockKind.options.map(value => ({
          value,
          label: t(`availability.${value}`),
        }))}
        chosen={kind.value}
        onChoose={kind.onChange}
      />
      <DatesFields form={form} />
      <HoursFields control={control} />
      {!target.isOneDay && <RepeatFields control={control} />}
      <Button label={t('availability.save')} onPress={save} />
    </Sheet>
  );
}
