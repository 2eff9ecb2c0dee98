import {
  AppShell,
  Burger,
  Group,
  Image,
  NavLink,
  Stack,
  Text,
} from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useEffect } from 'react';
import { LogOut } from 'react-feather';
import { Navigate, NavLink as RouterLink, Route, Routes } from 'react-router';
import { ActionButton } from '../components/ActionButton';
import { useAgency } from '../hooks/useAgency';
import { AlertBanner } from '../pages/today/AlertBanner';
import { api } from '../services/api';
import { storeSignIn } from '../services/session';
import { stayConnected } from '../services/socket';
import logo from '../styles/logo.svg';
import { ConnectionWarning } from './ConnectionWarning';
import { PageBoundary } from './PageBoundary';
import { sections } from './sections';

const signOut = () =>
  api.post('/auth/sign-out').finally(() => storeSignIn(null));

export function Shell() {
  const agency = useAgency();
  const [isMenuOpen, menu] = useDisclosure();
  useEffect(() => stayConnected(), []);

  return (
    <AppShell
      header={{ height: 56 }}
      navbar={{
        width: 208,
        breakpoint: 'sm',
        collapsed: { mobile: !isMenuOpen },
      }}
      padding="lg"
    >
      <AppShell.Header>
        <Group h="100%" px="md" gap="sm" wrap="nowrap">
          <Burger
            hiddenFrom="sm"
            size="sm"
            aria-label="Menu"
            opened={isMenuOpen}
            onClick={menu.toggle}
          />
          <Image src={logo} alt="" w={28} />
          <Text fw={600} size="lg">
            Rotalight
          </Text>
          <Text c="dimmed" flex={1} truncate>
            {agency.name}
          </Text>
          <ActionButton
            variant="subtle"
            color="red"
            leftSection={<LogOut size={16} />}
            action={signOut}
          >
            Sign out
          </ActionButton>
        </Group>
      </AppShell.Header>
      <AppShell.Navbar p="xs">
        {sections.map(({ path, label, icon: Icon, count }) => (
          <NavLink
            key={path}
            component={RouterLink}
            to={path}
            label={label}
            leftSection={<Icon size={18} />}
            rightSection={count}
            bdrs="md"
            onClick={menu.close}
          />
        ))}
      </AppShell.Navbar>
      <AppShell.Main>
        <Stack>
          <ConnectionWarning />
          <AlertBanner />
          <Routes>
            {sections.map(({ path, page }) => (
              <Route
                key={path}
                path={path}
                element={<PageBoundary key={path}>{page}</PageBoundary>}
              />
            ))}
            <Route path="*" element={<Navigate to="/" replace />} />
          </Routes>
        </Stack>
      </AppShell.Main>
    </AppShell>
  );
}
