import { zodResolver } from '@hookform/resolvers/zod';
import type { StaticScreenProps } from '@react-navigation/native';
import { releaseSchema, type Release } from '@rotalight/core/shifts/requests';
import { useForm } from 'react-hook-form';
import AlignLeft from 'react-native-feather/icons/AlignLeft';
import Info from 'react-native-feather/icons/Info';
import Send from 'react-native-feather/icons/Send';
import { Screen } from '../../components/shell/Screen';
import { ShiftSummary } from '../../components/shifts/ShiftSummary';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Footer } from '../../components/ui/Footer';
import { Notice } from '../../components/ui/Notice';
import { Scroll } from '../../components/ui/Scroll';
import { TextField } from '../../components/ui/TextField';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useLabels } from '../../hooks/useLabels';
import { useAskForRelease } from '../../hooks/useRequests';
import { useShift } from '../../hooks/useShifts';
import { showToast } from '../../utils/showToast';
import { submitForm } from '../../utils/submitForm';

export function ReleaseScreen({
  route,
}: StaticScreenProps<{ shiftId: string }>) {
  const t = useLabels();
  const { shiftId } = route.params;
  const { data: shift } = useShift(shiftId);
  const askForRelease = useAskForRelease();
  const form = useForm({
    resolver: zodResolver(releaseSchema),
    defaultValues: { reason: '' },
  });
  const leaveSaved = useDiscardGuard(form.formState.isDirty);

  async function send(release: Release) {
    await askForRelease(shiftId, release);
    showToast('success', t('release.sent'));
    leaveSaved();
  }

  return (
    <Screen title={t('release')}>
      <Scroll>
        {shift && (
          <Card>
            <ShiftSummary shift={shift} />
          </Card>
        )}
        <Notice tone="blue" icon={Info} message={t('release.hint')} />
        <TextField
          control={form.control}
          name="reason"
          label={t('release.reason')}
          placeholder={t('release.reasonHint')}
          icon={AlignLeft}
          multiline
        />
      </Scroll>
      <Footer>
        <Button
          icon={Send}
          label={t('release.send')}
          onPress={submitForm(form, send)}
        />
      </Footer>
    </Screen>
  );
}
