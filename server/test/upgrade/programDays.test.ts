import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { programTemplates } from '../../src/db/schema/training.js';
import { TODAY } from '../support/fakeClock.js';
import { startUpgradedServer } from './upgradedServer.js';

const { db, signInDemoUser } = await startUpgradedServer();

test('a template preview lists differing version 1 days as edited days', async () => {
  const lead = await signInDemoUser('rosa');
  const { path } = await signInDemoUser('maya');
  const [{ id: templateId }] = await db
    .select()
    .from(programTemplates)
    .where(eq(programTemplates.title, 'Foundations'));

  const { body } = await lead.api.get(`${path}/template-preview`).query({ templateId, startDate: TODAY });

  expect(body[0].editedDays).not.toEqual([]);
  expect(body[0].replacedDayCount).toBe(0);
});
