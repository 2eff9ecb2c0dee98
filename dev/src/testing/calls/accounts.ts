import { randomUUID } from 'node:crypto';
import type {
  PasskeyCreationOptions,
  PasskeyRequestOptions,
} from '@rotalight/app/device/types';
import { createAuthenticator } from '../../standIns/test/authenticator';
import { anEmail, usualWorker } from '../builders';
import { askForCode, recordFrom } from '../client';
import { aFile } from '../files';
import {
  aBankChange,
  aDocument,
  anItem,
  aVerifiedDocument,
  usualAccount,
} from '../profile';
import { bare, counting, listing, naming, review, type Examples } from './call';
import type { Scene } from './scene';

const ORIGIN = 'https://localhost';

const theWorker = ({ worker }: Scene) => Promise.resolve(worker);
const item = ({ worker }: Scene) => anItem(worker);
const document = ({ worker }: Scene) => aDocument(worker);
const bankChange = ({ worker }: Scene) => aBankChange(worker);
const person = () => ({
  ...usualWorker,
  email: anEmail(),
  phone: '07700 900123',
});

async function newPasskey({ worker }: Scene, phone = createAuthenticator()) {
  const asking = worker.post('/profile/passkeys/options');
  return phone.register(
    await recordFrom<PasskeyCreationOptions>(asking),
    ORIGIN,
  );
}

async function passkey(scene: Scene, phone = createAuthenticator()) {
  const body = await newPasskey(scene, phone);
  return recordFrom<{ id: string }>(
    scene.worker.post('/profile/passkeys', body),
  );
}

export const accountCalls: Examples = {
  'GET /health': bare,
  'GET /.well-known/apple-app-site-association': bare,
  'GET /.well-known/assetlinks.json': bare,

  'POST /auth/code': ({ worker: { email } }) => ({ body: { email } }),
  'POST /auth/verify': async ({ id, server, worker: { email } }) => ({
    body: { email, code: await askForCode(server, email), agencyId: id },
  }),
  'POST /auth/refresh': ({ worker }) => ({
    body: { refreshToken: worker.tokens.refreshToken },
  }),
  'POST /auth/sign-out': bare,
  'POST /auth/passkey/options': bare,
  'POST /auth/passkey': async scene => {
    const phone = createAuthenticator();
    await passkey(scene, phone);
    const asking = scene.worker.post('/auth/passkey/options');
    return {
      body: phone.authenticate(
        await recordFrom<PasskeyRequestOptions>(asking),
        ORIGIN,
      ),
    };
  },
  'GET /profile/passkeys': listing(passkey),
  'POST /profile/passkeys/options': bare,
  'POST /profile/passkeys': async scene => ({ body: await newPasskey(scene) }),
  'DELETE /profile/passkeys/:id': naming(passkey),

  'GET /config': ({ id }) => ({ shows: id, isAgencyWide: true }),
  'PATCH /admin/config': () => ({
    body: {
      labels: { 'invalid.required': 'Fill this in.' },
      enabledModules: ['chat'],
      menu: ['chat'],
      welfareIntervalMin: 30,
      geofenceDefaultM: 50,
      minRestHours: 8,
      emergencyNumber: '07700 900123',
      alertEmails: [anEmail()],
      expenseCategories: ['travel'],
      invoiceAddress: '20 Dock Street',
      invoicePrefix: 'H-',
      vatNumber: 'GB123',
      vatPercent: '20',
    },
  }),
  'GET /admin/staff': listing(theWorker),
  'POST /admin/staff': () => ({ body: person() }),
  'PATCH /admin/staff/:id': ({ worker: { id } }) => ({
    params: { id },
    body: { ...person(), status: 'active' },
  }),
  'POST /admin/coordinators': () => ({
    body: { email: anEmail(), firstName: 'Sam', lastName: 'Reed' },
  }),
  'POST /admin/imports/staff': () => ({ csvRow: person() }),

  'POST /files': () => ({ form: { id: randomUUID() } }),
  'GET /files/:id': naming(({ worker }) => aFile(worker)),

  'GET /profile': listing(item),
  'PUT /profile': () => ({
    body: {
      firstName: 'Ana',
      lastName: 'Silva',
      phone: '07700 900123',
      dateOfBirth: '1990-05-17',
      address: { line1: '4 Elm Road', city: 'Leeds', postcode: 'LS1 1AA' },
      vatNumber: 'GB123',
    },
  }),
  'PUT /profile/items/:id': async ({ worker }) => ({
    params: { id: (await anItem(worker)).id },
    body: {
      kind: 'qualification',
      title: 'First aid',
      level: '2',
      issuer: 'Red Cross',
      validFrom: '2026-01-01',
      validTo: '2028-01-01',
      fileId: (await aFile(worker)).id,
    },
  }),
  'DELETE /profile/items/:id': naming(item),
  'GET /admin/staff/:id/profile': naming(theWorker),

  'GET /profile/documents': listing(document),
  'POST /profile/documents': async ({ worker }) => ({
    body: {
      id: randomUUID(),
      docType: 'visa',
      fileId: (await aFile(worker)).id,
      expiresOn: '2028-01-01',
    },
  }),
  'GET /admin/documents': listing(document),
  'POST /admin/documents/:id/review': naming(document, review),
  'GET /admin/staff/:id/documents': naming(theWorker),
  'GET /admin/expiring': listing(scene =>
    aVerifiedDocument(scene, scene.worker, { expiresOn: '2027-03-10' }),
  ),

  'GET /profile/bank': listing(bankChange),
  'PUT /profile/bank': () => ({ body: usualAccount }),
  'GET /admin/bank-details': listing(bankChange),
  'POST /admin/bank-details/:id/review': naming(bankChange, review),
  'POST /admin/bank-details/:id/reveal': naming(bankChange),
  'GET /admin/staff/:id/bank': naming(theWorker),
  'GET /admin/approvals': counting(bankChange),
};
