import type { Settings } from '../../config/settings';

const APP_ID = 'com.rotalight.app';

/** The domain that passkeys are made for. Changing it ends them all. */
export function passkeyDomain(settings: Settings): string {
  return settings.PASSKEY_DOMAIN ?? new URL(settings.PUBLIC_URL).hostname;
}

function androidOrigin(fingerprint: string): string {
  const hash = Buffer.from(fingerprint.replaceAll(':', ''), 'hex');
  return `android:apk-key-hash:${hash.toString('base64url')}`;
}

/** An iPhone signs for the domain, and Android for the app's certificate. */
export function passkeyOrigins(settings: Settings): string[] {
  return [
    `https://${passkeyDomain(settings)}`,
    ...settings.ANDROID_CERT_SHA256.map(androidOrigin),
    ...settings.PASSKEY_ORIGINS,
  ];
}

export function appleAssociation({ APPLE_TEAM_ID }: Settings) {
  const apps = APPLE_TEAM_ID ? [`${APPLE_TEAM_ID}.${APP_ID}`] : [];
  return { webcredentials: { apps } };
}

export function androidAssociation({ ANDROID_CERT_SHA256 }: Settings) {
  return ANDROID_CERT_SHA256.map(fingerprint => ({
    relation: [
      'delegate_permission/common.handle_all_urls',
      'delegate_permission/common.get_login_creds',
    ],
    target: {
      namespace: 'android_app',
      package_name: APP_ID,
      sha256_cert_fingerprints: [fingerprint],
    },
  }));
}
