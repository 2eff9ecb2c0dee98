import {
  createHash,
  generateKeyPairSync,
  randomBytes,
  sign,
  type KeyObject,
} from 'node:crypto';
import { encodeCBOR, type CBORType } from '@levischuck/tiny-cbor';
import type {
  PasskeyCreationOptions,
  PasskeyRequestOptions,
} from '@rotalight/app/device/types';

type Passkey = { id: Buffer; userHandle: string; privateKey: KeyObject };

const USER_PRESENT_AND_VERIFIED = 0x05;
const HAS_NEW_CREDENTIAL = 0x40;
// Passkeys that sync between phones count no signatures and name no maker.
const SIGNATURE_COUNT = Buffer.alloc(4);
const MAKER_ID = Buffer.alloc(16);

const sha256 = (data: string | Buffer) =>
  createHash('sha256').update(data).digest();

const base64Url = (bytes: Uint8Array) =>
  Buffer.from(bytes).toString('base64url');

function authenticatorData(rpId: string, flags: number) {
  return Buffer.concat([sha256(rpId), Buffer.of(flags), SIGNATURE_COUNT]);
}

/** A P-256 public key for ES256, under COSE's numbered labels. */
function coseKey(publicKey: KeyObject) {
  const point = publicKey.export({ type: 'spki', format: 'der' }).subarray(-64);
  return encodeCBOR(
    new Map<number, CBORType>([
      [1, 2],
      [3, -7],
      [-1, 1],
      [-2, Uint8Array.from(point.subarray(0, 32))],
      [-3, Uint8Array.from(point.subarray(32))],
    ]),
  );
}

function attestation(rpId: string, id: Buffer, publicKey: KeyObject) {
  const authData = Buffer.concat([
    authenticatorData(rpId, USER_PRESENT_AND_VERIFIED | HAS_NEW_CREDENTIAL),
    MAKER_ID,
    Buffer.of(0, id.length),
    id,
    coseKey(publicKey),
  ]);
  return encodeCBOR(
    new Map<string, CBORType>([
      ['fmt', 'none'],
      ['attStmt', new Map()],
      ['authData', Uint8Array.from(authData)],
    ]),
  );
}

function clientData(type: string, challenge: string, origin: string) {
  return Buffer.from(JSON.stringify({ type, challenge, origin }));
}

function credential(passkey: Passkey, response: object) {
  const id = base64Url(passkey.id);
  return {
    id,
    rawId: id,
    type: 'public-key',
    clientExtensionResults: {},
    response,
  };
}

/** Holds one passkey, and signs as a phone does, so a real server accepts it. */
export function createAuthenticator() {
  let passkey: Passkey | null = null;

  function register(options: PasskeyCreationOptions, origin: string) {
    const { publicKey, privateKey } = generateKeyPairSync('ec', {
      namedCurve: 'P-256',
    });
    passkey = { id: randomBytes(16), userHandle: options.user.id, privateKey };
    const client = clientData('webauthn.create', options.challenge, origin);
    const attested = attestation(options.rp.id, passkey.id, publicKey);
    return credential(passkey, {
      clientDataJSON: base64Url(client),
      attestationObject: base64Url(attested),
    });
  }

  function authenticate(options: PasskeyRequestOptions, origin: string) {
    if (!passkey) throw new Error('This phone has no passkey.');
    const client = clientData('webauthn.get', options.challenge, origin);
    const data = authenticatorData(options.rpId, USER_PRESENT_AND_VERIFIED);
    const signed = Buffer.concat([data, sha256(client)]);
    return credential(passkey, {
      clientDataJSON: base64Url(client),
      authenticatorData: base64Url(data),
      signature: base64Url(sign('sha256', signed, passkey.privateKey)),
      userHandle: passkey.userHandle,
    });
  }

  return { register, authenticate };
}
