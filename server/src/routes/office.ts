import path from 'node:path';
import express, { Router } from 'express';

const built = path.join(__dirname, '../../../office/dist');

/** What `npm run build` made. Every page's address gets the one HTML file. */
export function officeRouter(): Router {
  return Router()
    .use(
      '/assets',
      express.static(path.join(built, 'assets'), {
        immutable: true,
        maxAge: '1y',
      }),
    )
    .get('/{:page}', (_request, response) =>
      response.sendFile('index.html', { root: built }),
    );
}
