import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Context } from './context';
import { handleErrors, refuseUnknownPath } from './middleware/errors';
import { routes } from './routes';
import { docsRouter } from './routes/docs';

export function buildApp(context: Context): Express {
  const app = express();
  app.set('trust proxy', context.settings.PROXY_HOPS);
  app.set('etag', false);
  app.use(
    helmet({
      // The proxy in front owns TLS, and our pages load nothing from elsewhere.
      contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
    }),
  );

  for (const route of routes) {
    app[route.method](route.path, route.handlers(context));
  }
  app.use('/docs', docsRouter(routes));

  app.use(refuseUnknownPath);
  app.use(handleErrors(context.log));
  return app;
}
