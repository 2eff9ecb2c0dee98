import { zodResolver } from '@hookform/resolvers/zod';
import { timesheetFormSchema, toForm } from '@rotalight/core/timesheets/form';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import AlignLeft from 'react-native-feather/icons/AlignLeft';
import Coffee from 'react-native-feather/icons/Coffee';
import Edit3 from 'react-native-feather/icons/Edit3';
import Info from 'react-native-feather/icons/Info';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useLabels } from '../../hooks/useLabels';
import { useSignTimesheet } from '../../hooks/useTimesheets';
import { draftOf } from '../../services/timesheets/contents';
import type { Entry } from '../../services/timesheets/entries';
import { submitForm } from '../../utils/submitForm';
import { Button } from '../ui/Button';
import { DateField } from '../ui/DateField';
import { Footer } from '../ui/Footer';
import { Column, Row } from '../ui/layout';
import { Notice } from '../ui/Notice';
import { Scroll } from '../ui/Scroll';
import { TextField } from '../ui/TextField';
import { TimesheetHeading } from './TimesheetHeading';
import { TypedTotals } from './TypedTotals';

export function TimesheetForm({ entry }: { entry: Entry }) {
  const t = useLabels();
  const sign = useSignTimesheet(entry.id);
  const { shift, timesheet, write } = entry;
  const draft = draftOf(entry);
  const form = useForm({
    resolver: zodResolver(timesheetFormSchema(draft, shift.site.timeZone)),
    defaultValues: toForm(draft, shift.site.timeZone),
  });
  const { control } = form;
  useDiscardGuard(form.formState.isDirty);

  const isFromRota = !shift.attendance && !timesheet && !write;
  const submit = submitForm(form, async work => {
    await sign(work);
    AccessibilityInfo.announceForAccessibility(t('timesheet.saved'));
  });

  return (
    <>
      <Scroll>
        <TimesheetHeading entry={entry} />
        {isFromRota && (
          <Notice
            tone="blue"
            icon={Info}
            message={t('timesheet.noAttendance')}
          />
        )}
        <Row style={styles.times}>
          <Column fills>
            <DateField
              control={control}
              name="startAt"
              mode="time"
              label={t('timesheet.start')}
            />
          </Column>
          <Column fills>
            <DateField
              control={control}
              name="endAt"
              mode="time"
              label={t('timesheet.end')}
            />
          </Column>
        </Row>
        <TextField
          control={control}
          name="breakMin"
          label={t('timesheet.break')}
          icon={Coffee}
          inputMode="numeric"
          selectTextOnFocus
        />
        <TypedTotals form={form} draft={draft} shift={shift} />
        <TextField
          control={control}
          name="notes"
          label={t('timesheet.notes')}
          placeholder={t('field.optional')}
          icon={AlignLeft}
          multiline
        />
        <TextField
          control={control}
          name="signedName"
          label={t('timesheet.signature')}
          placeholder={t('timesheet.signatureHint')}
          icon={Edit3}
          autoComplete="name"
          autoCapitalize="words"
          autoCorrect={false}
        />
      </Scroll>
      <Footer>
        <Button label={t('timesheet.submit')} onPress={submit} />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  times: { alignItems: 'flex-start' },
});
