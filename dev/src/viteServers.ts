import type { RequestListener } from 'node:http';
import path from 'node:path';
import type { InlineConfig, ProxyOptions } from 'vite';
import { projectRoot } from './environment';
import { AIRPLANE_COOKIE } from './preview/airplane';

/** Serves pages under their base, and passes every other path to the API. */
async function serve(
  name: string,
  port: number,
  api: ProxyOptions,
  config: InlineConfig,
) {
  const { createServer } = await import('vite');
  const vite = await createServer({
    ...config,
    configFile: false,
    logLevel: 'warn',
    base: `/${name}/`,
    server: {
      port,
      strictPort: true,
      proxy: { [`^/(?!${name}).+`]: { ...api, ws: true } },
    },
  });
  await vite.listen();
  return `http://localhost:${port}/${name}/`;
}

export function startOffice(port: number, apiUrl: string) {
  return serve(
    'office',
    port,
    { target: apiUrl },
    { root: path.join(projectRoot, 'office') },
  );
}

// The libraries that draw ship `.web.js` twins, and JSX in `.js` files.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

export function startPreview(
  port: number,
  apiUrl: string,
  devRoutes: RequestListener,
) {
  const api: ProxyOptions = {
    target: apiUrl,
    // Answers a bare 404, which the app takes for a server out of reach.
    bypass: ({ headers }) =>
      headers.cookie?.includes(AIRPLANE_COOKIE) ? false : undefined,
  };
  const define = { global: 'globalThis', __DEV__: 'true' };
  return serve('preview', port, api, {
    root: path.join(__dirname, 'preview'),
    define,
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions },
        moduleTypes: { '.js': 'jsx' },
      },
    },
    plugins: [
      {
        name: 'dev-routes',
        configureServer: vite => void vite.middlewares.use(devRoutes),
      },
    ],
  });
}
