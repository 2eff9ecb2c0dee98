import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Context } from './context';
import { handleErrors, refuseUnknownPath } from './middleware/errors';
import { routes } from './routes';
import { docsRouter } from './routes/docs';
import { officeRouter } from './routes/office';

export function buildApp(context: Context): Express {
  const app = express();
  app.set('trust proxy', context.settings.PROXY_HOPS);
  app.set('etag', false);
  app.disable('x-powered-by');
  app.use(
    helmet({
      contentSecurityPolicy: {
        directives: {
          // The proxy in front owns TLS.
          upgradeInsecureRequests: null,
          // The office fetches a file with its token, and shows it as a blob.
          imgSrc: ["'self'", 'data:', 'blob:'],
          frameSrc: ['blob:'],
          objectSrc: ['blob:'],
        },
      },
    }),
  );

  for (const route of routes) {
    app[route.method](route.path, route.handlers(context));
  }
  app.use('/docs', docsRouter(routes));
  app.get(/^\/(office)?$/, (_request, response) =>
    response.redirect('/office/'),
  );
  app.use('/office', officeRouter());

  app.use(refuseUnknownPath);
  app.use(handleErrors(context.log));
  return app;
}
