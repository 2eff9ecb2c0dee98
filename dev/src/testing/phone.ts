import { afterEach } from '@jest/globals';
import { App } from '@rotalight/app/App';
import type { Channels } from '@rotalight/app/services/account';
import { createSocket, type LiveSocket } from '@rotalight/app/services/socket';
import { render, screen, waitFor } from '@testing-library/react-native';
import { createElement } from 'react';
import { createTestDevice } from '../standIns/testDevice';
import { places } from './builders';
import { newestCode } from './client';
import { tap, typeInto } from './gestures';
import { createNetwork } from './network';
import type { TestServer } from './TestServer';
import { START_TIME } from './time';

const openNetworks: { close(): void }[] = [];
afterEach(() => openNetworks.splice(0).forEach(network => network.close()));

/** A phone at the usual site, with the app running and nobody signed in. */
export async function aPhone(server: TestServer, channels?: Partial<Channels>) {
  const { device, controls } = createTestDevice();
  const network = await createNetwork(server.url);
  openNetworks.push(network);
  controls.setTime(START_TIME);
  controls.setPosition(places.onSite);

  const launch = () =>
    render(createElement(App, { device, apiUrl: network.url, channels }));
  launch();

  return {
    ...controls,
    device,
    network,
    setOnline(isOnline: boolean) {
      network.setDown(!isOnline);
      controls.setOnline(isOnline);
    },
    /** Moves the server's clock and the phone's together. */
    async setTime(instant: string) {
      await server.setTime(instant);
      controls.setTime(instant);
    },
    setOwnClock: controls.setTime,
    launch,

    /** Kills the app and opens it again. Only what is on the phone's disk remains. */
    restart() {
      screen.unmount();
      launch();
    },
    async enterCodeFor(email: string) {
      await typeInto('E-mail address', email);
      await tap('E-mail me a code');
      await screen.findByLabelText('Code');
      await typeInto(
        'Code',
        await newestCode(server, email.trim().toLowerCase()),
      );
    },
    async signIn({ email }: { email: string }) {
      await this.enterCodeFor(email);
      await screen.findByRole('button', { name: 'Open the menu' });
    },
  };
}

/** Signed in, with its socket open, so that it hears whatever happens next. */
export async function aPhoneOf(
  server: TestServer,
  worker: { email: string },
  channels?: Partial<Channels>,
) {
  let socket: LiveSocket | undefined;
  const phone = await aPhone(server, {
    ...channels,
    createSocket(apiUrl) {
      socket = (channels?.createSocket ?? createSocket)(apiUrl);
      return socket;
    },
  });
  await phone.signIn(worker);
  await waitFor(() => {
    if (!socket?.connected) throw new Error('The socket has not opened.');
  });
  return phone;
}
