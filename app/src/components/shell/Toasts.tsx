import { StyleSheet } from 'react-native';
import AlertCircle from 'react-native-feather/icons/AlertCircle';
import CheckCircle from 'react-native-feather/icons/CheckCircle';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { colors, radius, size, space } from '../../styles/tokens';
import { Glyph, type Icon } from '../ui/Glyph';
import { Row } from '../ui/layout';
import { Text } from '../ui/Text';

function Message({
  icon,
  ground,
  text,
}: {
  icon: Icon;
  ground: string;
  text?: string;
}) {
  return (
    <Row gap="sm" style={[styles.message, { backgroundColor: ground }]}>
      <Glyph icon={icon} color={colors.white} />
      <Text variant="smallStrong" color={colors.white}>
        {text}
      </Text>
    </Row>
  );
}

const looks: ToastConfig = {
  success: ({ text1 }) => (
    <Message icon={CheckCircle} ground={colors.primaryDark} text={text1} />
  ),
  error: ({ text1 }) => (
    <Message icon={AlertCircle} ground={colors.danger} text={text1} />
  ),
};

/** Sits over the header's title, so that it hides neither Back nor what just changed. */
export function Toasts() {
  return (
    <Toast config={looks} topOffset={useSafeAreaInsets().top + space.xs} />
  );
}

const styles = StyleSheet.create({
  message: {
    minHeight: size.header - space.sm,
    alignSelf: 'stretch',
    justifyContent: 'center',
    marginHorizontal: size.target + space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
});
