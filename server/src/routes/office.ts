import { existsSync } from 'node:fs';
import path from 'node:path';
import { ApiError } from '@rotalight/core/api/ApiError';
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
    .get('/{:page}', (_request, response) => {
      if (!existsSync(built)) {
        const message = 'The office is not built. Run "npm run build".';
        throw new ApiError(404, { code: 'not_found', message });
      }
      response.sendFile('index.html', { root: built });
    });
}
