import sql from 'sql-template-tag';
import { publicController } from './controller';

export const check = publicController({
  summary: 'Answers 204 when the database answers',
  async handle({ db }) {
    await db.run(sql`select`);
  },
});
