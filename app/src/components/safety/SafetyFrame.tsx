import { useEffect, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  Keyboard,
  ScrollView,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useBackButton } from '../../hooks/useBackButton';
import { useDevice } from '../../hooks/useServices';
import { colors, radius, size, space } from '../../styles/tokens';
import { Glyph, type Icon } from '../ui/Glyph';
import { Column } from '../ui/layout';
import { Text } from '../ui/Text';

type Props = {
  ground: string;
  icon: Icon;
  title: string;
  /** These never scroll out of reach. */
  buttons: ReactNode;
  /** Without it, Android's back button does nothing. */
  onBack?: () => void;
  children: ReactNode;
};

/** Fills the screen, on a locked phone too, so it may hold nothing private. */
export function SafetyFrame({
  ground,
  icon,
  title,
  buttons,
  onBack,
  children,
}: Props) {
  const { notifications } = useDevice();
  useBackButton(() => onBack?.());
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => notifications.showOverLockScreen(), [notifications]);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <SafeAreaView
      role="alertdialog"
      aria-modal
      aria-label={title}
      style={[StyleSheet.absoluteFill, { backgroundColor: ground }]}
    >
      <StatusBar barStyle="light-content" />
      <ScrollView contentContainerStyle={styles.message}>
        <View style={styles.badge}>
          <Glyph icon={icon} color={ground} size={size.iconHuge} />
        </View>
        <Text variant="display" role="heading" color={colors.white} isCentred>
          {title}
        </Text>
        {children}
      </ScrollView>
      <Column gap="md" style={styles.buttons}>
        {buttons}
      </Column>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingHorizontal: space.xxl,
    paddingVertical: space.md,
  },
  badge: {
    padding: space.xxl,
    borderRadius: radius.pill,
    backgroundColor: colors.white,
  },
  buttons: { paddingHorizontal: space.xxl, paddingBottom: space.xl },
});
