import {
  AppShell,
  Box,
  Burger,
  getDefaultZIndex,
  Group,
  Image,
  NavLink,
  Text,
} from '@mantine/core';
import { useDisclosure, useElementSize } from '@mantine/hooks';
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
import { HEADER_HEIGHT } from '../styles/theme';
import { ConnectionWarning } from './ConnectionWarning';
import { PageBoundary } from './PageBoundary';
import { sections } from './sections';
import { SoundWarning } from './SoundWarning';

const OVER_DIALOGS = getDefaultZIndex('modal') + 1;

const signOut = () =>
  api.post('/auth/sign-out').finally(() => storeSignIn(null));

export function Shell() {
  const agency = useAgency();
  const [isMenuOpen, menu] = useDisclosure();
  const { ref: warnings, height: warningsHeight } = useElementSize();
  useEffect(() => stayConnected(), []);

  return (
    <AppShell
      header={{ height: warningsHeight + HEADER_HEIGHT }}
      navbar={{
        width: 208,
        breakpoint: 'md',
        collapsed: { mobile: !isMenuOpen },
      }}
      padding="lg"
    >
      {/* The header makes room for these, so they cover nothing. */}
      <Box
        ref={warnings}
        pos="fixed"
        top={0}
        w="100%"
        mah="40vh"
        bg="white"
        style={{ zIndex: OVER_DIALOGS, overflowY: 'auto' }}
      >
        <ConnectionWarning />
        <AlertBanner />
      </Box>
      <AppShell.Header pt={warningsHeight}>
        <Group h="100%" px="md" gap="sm" wrap="nowrap">
          <Burger
            hiddenFrom="md"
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
      <AppShell.Navbar p="xs" style={{ overflowY: 'auto' }}>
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
      <SoundWarning />
      <AppShell.Main>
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
      </AppShell.Main>
    </AppShell>
  );
}
