import { sql } from 'drizzle-orm';
import { Router } from 'express';

import type { Database } from '../../shared/database/client.js';

export function createHealthRouter(database: Database): Router {
  const router = Router();

  router.get('/live', (_request, response) => {
    response.json({ status: 'ok' });
  });

  router.get('/ready', async (_request, response) => {
    await database.execute(sql`select 1`);
    response.json({ status: 'ok' });
  });

  return router;
}
