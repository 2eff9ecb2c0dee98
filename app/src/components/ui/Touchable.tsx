import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useAction, type Action } from '../../hooks/useAction';
import { opacity } from '../../styles/tokens';

type Props = Omit<PressableProps, 'onPress' | 'style' | 'children'> & {
  onPress: Action;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode | ((isBusy: boolean) => ReactNode);
};

/** Anything that is tapped. It dims under the thumb, and never acts twice at once. */
export function Touchable({ onPress, style, children, ...props }: Props) {
  const { run, isBusy } = useAction(onPress);
  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      {...props}
      onPress={run}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        props.disabled && styles.disabled,
      ]}
    >
      {typeof children === 'function' ? children(isBusy) : children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
