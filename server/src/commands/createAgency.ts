import { parseArgs } from 'node:util';
import { newAgencySchema } from '@rotalight/core/agency/schemas';
import { createLogger } from '../config/logger';
import { readDatabaseUrl } from '../config/settings';
import { createDatabase } from '../database/database';
import { createPool } from '../database/pool';
import { requireMigratedDatabase } from '../database/readiness';
import { createAgency } from '../services/agency/createAgency';
import { parseInput } from '../services/parseInput';
import { runCommand } from './runCommand';

runCommand(async () => {
  const { values } = parseArgs({
    options: {
      name: { type: 'string' },
      email: { type: 'string' },
      'time-zone': { type: 'string' },
      currency: { type: 'string' },
      locale: { type: 'string' },
    },
  });
  const details = parseInput(newAgencySchema, {
    ...values,
    timeZone: values['time-zone'],
  });

  const databaseUrl = readDatabaseUrl(process.env);
  await requireMigratedDatabase(databaseUrl);
  const pool = createPool(databaseUrl, 1, createLogger());
  const agency = await createAgency(createDatabase(pool), details, new Date());
  await pool.end();
  console.log(`Created ${agency.name} (${agency.id}).`);
  console.log(`${details.email} can now sign in at /office/.`);
});
