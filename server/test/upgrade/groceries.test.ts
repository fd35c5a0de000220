import { expect, test } from 'vitest';
import { startUpgradedServer } from './upgradedServer.js';

const { signInDemoUser } = await startUpgradedServer();

test('version 1 checks still cover their items', async () => {
  const { api, path } = await signInDemoUser('maya');

  const { body } = await api.get(`${path}/grocery-list`);

  const coveredItems = body.generatedItems.filter(
    ({ isChecked, missingQuantity }) => isChecked && missingQuantity === 0,
  );
  expect(coveredItems.map(({ name }) => name).sort()).toEqual(['bananas', 'hemp hearts', 'pitted cherries']);
});
