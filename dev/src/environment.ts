import path from 'node:path';
import { config } from 'dotenv';

export const projectRoot = path.join(__dirname, '../..');
config({ path: path.join(projectRoot, '.env'), quiet: true });

export const devFilesFolder = path.join(projectRoot, '.data/files');

/** The server's settings in development and tests. None of these is a secret. */
export const devEnvironment = {
  DATABASE_URL:
    process.env.DATABASE_URL ??
    'postgres://postgres:postgres@localhost:5432/rotalight_dev',
  PORT: process.env.PORT ?? '4000',
  PUBLIC_URL: 'http://localhost:4000',
  SMTP_URL: 'smtp://127.0.0.1',
  MAIL_FROM: 'Rotalight <rotalight@example.com>',
  JWT_SECRET: 'only-for-development-and-for-tests',
  DATA_KEY: Buffer.alloc(32, 'development').toString('base64'),
  FILES_DIR: process.env.FILES_DIR ?? devFilesFolder,
};
