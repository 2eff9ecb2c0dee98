import { anEmail, usualAgency, usualWorker } from '../builders';
import { createClient, recordFrom, type Client } from '../client';
import type { TestServer } from '../TestServer';

/** An agency and one of its workers. The builders take it as the agency. */
export type Scene = {
  id: string;
  server: TestServer;
  coordinator: Client;
  worker: Client;
};

async function clientOf(server: TestServer, email: string) {
  return createClient(server.url, await server.signInWithoutCode(email));
}

export async function withNewWorker(
  agency: Omit<Scene, 'worker'>,
): Promise<Scene> {
  const email = anEmail();
  await recordFrom(
    agency.coordinator.post('/admin/staff', { ...usualWorker, email }),
  );
  return { ...agency, worker: await clientOf(agency.server, email) };
}

export async function aScene(server: TestServer): Promise<Scene> {
  const email = anEmail();
  const { id } = await server.createAgency({ ...usualAgency, email });
  return withNewWorker({
    id,
    server,
    coordinator: await clientOf(server, email),
  });
}
