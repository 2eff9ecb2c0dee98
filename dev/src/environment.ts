import path from 'node:path';
import { config } from 'dotenv';

export const projectRoot = path.join(__dirname, '../..');
config({ path: path.join(projectRoot, '.env'), quiet: true });

const apiPort = Number(process.env.PORT ?? 4000);

/** All follow `PORT`, so that two checkouts can run side by side. */
export const ports = {
  api: apiPort,
  preview: apiPort + 1,
  office: apiPort + 2,
  smtp: apiPort + 3,
};

/** The server's settings in development and tests. None of these is a secret. */
export const devEnvironment = {
  DATABASE_URL:
    process.env.DATABASE_URL ??
    'postgres://postgres:postgres@localhost:5432/rotalight_dev',
  PORT: String(ports.api),
  PUBLIC_URL: `http://localhost:${ports.api}`,
  SMTP_URL: `smtp://127.0.0.1:${ports.smtp}`,
  MAIL_FROM: 'Rotalight <rotalight@example.com>',
  JWT_SECRET: 'only-for-development-and-for-tests',
  DATA_KEY: Buffer.alloc(32, 'development').toString('base64'),
  FILES_DIR: path.join(projectRoot, '.data/files'),
};
