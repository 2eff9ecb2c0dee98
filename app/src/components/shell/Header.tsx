import { DrawerActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import ArrowLeft from 'react-native-feather/icons/ArrowLeft';
import Menu from 'react-native-feather/icons/Menu';
import { useLabels } from '../../hooks/useLabels';
import { size, space } from '../../styles/tokens';
import { Bell } from '../notifications/Bell';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/layout';
import { Text } from '../ui/Text';

type Props = {
  title: string;
  isTab: boolean;
  mark?: ReactNode;
  action?: ReactNode;
};

export function Header({ title, isTab, mark, action }: Props) {
  const t = useLabels();
  const navigation = useNavigation();
  return (
    <Row gap="xs" style={styles.header}>
      {isTab ? (
        <IconButton
          icon={Menu}
          label={t('action.openMenu')}
          onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
        />
      ) : (
        <IconButton
          icon={ArrowLeft}
          label={t('action.back')}
          onPress={() => navigation.goBack()}
        />
      )}
      <Row fills gap="sm" style={styles.title}>
        {mark}
        <Text variant="heading" role="heading" numberOfLines={2} isCentred>
          {title}
        </Text>
      </Row>
      <Row gap="xs" style={styles.action}>
        {action}
        {isTab && <Bell />}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: size.header, padding: space.xs },
  title: { justifyContent: 'center' },
  action: { minWidth: size.target },
});
