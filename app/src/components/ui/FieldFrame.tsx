import { isLabelKey } from '@rotalight/core/labels/defaults';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useLabels } from '../../hooks/useLabels';
import { useProvided } from '../../hooks/useProvided';
import { colors, space } from '../../styles/tokens';
import { RevealContext } from './ScrollContent';
import { Text } from './Text';

/** What ties a field to its place in a react-hook-form. */
export type FieldProps<Values extends FieldValues, Output, Value> = {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Value | undefined>;
  label: string;
};

type Props = {
  label: string;
  /** A label's key from a schema, or the server's own words. */
  error?: string;
  /** The controller's. Through it, a form points out its first error. */
  ref?: Ref<{ focus: () => void }>;
  children: ReactNode;
};

/** A field's label above it and its error below. */
export function FieldFrame({ label, error, ref, children }: Props) {
  const t = useLabels();
  const reveal = useProvided(RevealContext);
  const frame = useRef<View>(null);
  const message = error && isLabelKey(error) ? t(error) : error;

  const pointOut = useEffectEvent(() => {
    if (!frame.current || !message) return;
    reveal(frame.current);
    AccessibilityInfo.announceForAccessibility(`${label}: ${message}`);
  });

  // The form asks before the error is drawn, so the answer waits for a render.
  const [timesAsked, setTimesAsked] = useState(0);
  useImperativeHandle(ref, () => ({ focus: () => setTimesAsked(n => n + 1) }));
  useEffect(() => {
    if (timesAsked > 0) pointOut();
  }, [timesAsked]);

  return (
    <View ref={frame} style={styles.frame}>
      <Text variant="smallStrong">{label}</Text>
      {children}
      {message ? (
        <Text variant="small" color={colors.danger} role="alert">
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: space.sm },
});
