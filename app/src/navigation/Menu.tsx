import { visibleMenu } from '@rotalight/core/agency/menu';
import { fullName } from '@rotalight/core/staff/user';
import { ScrollView, StyleSheet } from 'react-native';
import Lock from 'react-native-feather/icons/Lock';
import LogOut from 'react-native-feather/icons/LogOut';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Avatar } from '../components/ui/Avatar';
import { Column } from '../components/ui/layout';
import { MenuRow } from '../components/ui/MenuRow';
import { Pill } from '../components/ui/Pill';
import { Text } from '../components/ui/Text';
import { useAccount } from '../hooks/useAccount';
import { useAgency } from '../hooks/useAgency';
import { useLabels } from '../hooks/useLabels';
import { useDevice } from '../hooks/useServices';
import { useSignOut } from '../hooks/useSignOut';
import { colors, size, space } from '../styles/tokens';
import { useDestinations } from './useDestinations';

export function Menu({ onLeave }: { onLeave: () => void }) {
  const t = useLabels();
  const { user } = useAccount();
  const agency = useAgency();
  const { privacyUrl } = agency.config;
  const { system } = useDevice();
  const destinations = useDestinations();
  const signOut = useSignOut();

  return (
    <SafeAreaView style={styles.menu}>
      <ScrollView contentContainerStyle={styles.content}>
        <Column gap="md" style={styles.person}>
          <Avatar person={user} />
          <Column>
            <Text variant="subtitle">{fullName(user)}</Text>
            <Text variant="small" color={colors.muted}>
              {agency.name}
            </Text>
          </Column>
        </Column>
        <Column role="menu" aria-label={t('menu')} style={styles.entries}>
          <Column style={styles.entries}>
            {visibleMenu(agency.config).map(item => {
              const { icon, label, count, open } = destinations[item];
              return (
                <MenuRow
                  key={item}
                  role="menuitem"
                  icon={icon}
                  label={label}
                  trailing={
                    count ? <Pill tone="blue" label={String(count)} /> : null
                  }
                  onPress={() => {
                    onLeave();
                    open();
                  }}
                />
              );
            })}
          </Column>
          {privacyUrl ? (
            <MenuRow
              role="menuitem"
              icon={Lock}
              label={t('privacyPolicy')}
              onPress={() => system.openUrl(privacyUrl)}
            />
          ) : null}
          <MenuRow
            role="menuitem"
            icon={LogOut}
            label={t('signOut.action')}
            isDestructive
            onPress={signOut}
          />
        </Column>
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  menu: { flex: 1 },
  content: { flexGrow: 1, gap: space.sm, padding: space.xl },
  person: {
    paddingBottom: space.lg,
    borderBottomWidth: size.line,
    borderBottomColor: colors.border,
  },
  entries: { flexGrow: 1 },
});
