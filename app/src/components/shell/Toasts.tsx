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
    <Row style={[styles.message, { backgroundColor: ground }]}>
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

/** Sits under the header, so that it covers neither Back nor the main action. */
export function Toasts() {
  return (
    <Toast config={looks} topOffset={useSafeAreaInsets().top + size.header} />
  );
}

const styles = StyleSheet.create({
  message: {
    marginHorizontal: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
  },
});
