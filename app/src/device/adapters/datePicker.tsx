import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState } from 'react';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  colors,
  opacity,
  radius,
  size,
  space,
  type,
} from '../../styles/tokens';
import type { DatePickerProps } from '../types';

type Mode = DatePickerProps['mode'];

// On the day that the clocks go forward, an hour of times couldn't be picked.
const DAY_WITH_EVERY_TIME = '2001-01-10';

const toDate = (mode: Mode, value: string) =>
  parseISO(mode === 'date' ? value : `${DAY_WITH_EVERY_TIME}T${value}`);

const toValue = (mode: Mode, date: Date) =>
  lightFormat(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm');

function limitsOf({ mode, earliest, latest }: DatePickerProps) {
  return {
    minimumDate: earliest ? toDate(mode, earliest) : undefined,
    maximumDate: latest ? toDate(mode, latest) : undefined,
  };
}

/** Android's own dialog, opened once: opening it again resets the choice. */
export function DatePickerDialog(props: DatePickerProps) {
  const { mode } = props;
  const pick = useEffectEvent((date: Date) =>
    props.onPick(toValue(mode, date)),
  );
  const cancel = useEffectEvent(props.onCancel);
  const getOptions = useEffectEvent(() => ({
    ...limitsOf(props),
    value: toDate(mode, props.value),
    positiveButton: { label: props.doneLabel },
    negativeButton: { label: props.cancelLabel },
  }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getOptions(),
      mode,
      onValueChange: (_event, date) => pick(date),
      onDismiss: () => cancel(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

/** iOS gives a bare calendar or wheel, so the sheet and its buttons are ours. */
export function DatePickerSheet(props: DatePickerProps) {
  const { mode, onCancel } = props;
  const [date, setDate] = useState(() => toDate(mode, props.value));
  const insets = useSafeAreaInsets();

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={styles.scrim} onAccessibilityEscape={onCancel}>
        <Pressable
          accessible={false}
          style={styles.outside}
          onPress={onCancel}
        />
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <View style={styles.bar}>
            <BarButton label={props.cancelLabel} onPress={onCancel} />
            <Text role="heading" style={styles.title}>
              {props.title}
            </Text>
            <BarButton
              label={props.doneLabel}
              onPress={() => props.onPick(toValue(mode, date))}
            />
          </View>
          <DateTimePicker
            {...limitsOf(props)}
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            value={date}
            accentColor={colors.primary}
            onValueChange={(_event, picked) => setDate(picked)}
          />
        </View>
      </View>
    </Modal>
  );
}

function BarButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      onPress={onPress}
    >
      <Text style={styles.buttonLabel}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  outside: { flex: 1 },
  sheet: {
    alignItems: 'center',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.white,
  },
  bar: { flexDirection: 'row', alignItems: 'center', alignSelf: 'stretch' },
  title: {
    ...type.bodyStrong,
    flex: 1,
    textAlign: 'center',
    color: colors.text,
  },
  button: {
    minHeight: size.header,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
  },
  pressed: { opacity: opacity.pressed },
  buttonLabel: { ...type.bodyStrong, color: colors.primary },
});
