import { TurboModuleRegistry, type TurboModule } from 'react-native';

// A phone has no environment: Babel writes each value in at build time.
declare const process: { env: Record<string, string | undefined> };

export type BuildSettings = {
  apiUrl: string;
  mapboxToken: string | null;
  reportsCrashes: boolean;
};

interface SourceCode extends TurboModule {
  getConstants(): { scriptURL: string };
}

const DEV_SERVER_PORT = 4000;

export function chooseApiUrl(setting: string | undefined, bundleUrl: string) {
  if (setting) return setting.replace(/\/+$/, '');

  const metroHost = /^https?:\/\/([^/]+?)(:\d+)?\//.exec(bundleUrl)?.[1];
  if (!metroHost) {
    throw new Error('Start Metro, or set API_URL and build the app again.');
  }
  return `http://${metroHost}:${DEV_SERVER_PORT}`;
}

export function readBuildSettings(): BuildSettings {
  const { scriptURL } =
    TurboModuleRegistry.getEnforcing<SourceCode>('SourceCode').getConstants();

  return {
    apiUrl: chooseApiUrl(process.env.API_URL, scriptURL),
    mapboxToken: process.env.MAPBOX_TOKEN || null,
    reportsCrashes: Boolean(process.env.BUGSNAG_KEY),
  };
}
