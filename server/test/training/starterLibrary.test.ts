import { beforeEach, describe, expect, test } from 'vitest';
import { contentItems, programTemplates } from '../../src/db/schema/training.js';
import { STRENGTH } from '../../src/db/starterLibrary/strength.js';
import { startTestServer } from '../support/testServer.js';

const { context, createMember, createStaff } = await startTestServer();
const lead = await createStaff('lead');
const member = await createMember();

const loadLibrary = async () => (await lead.api.post('/starter-library').expect(200)).body;
const getBody = async (path, user = lead) => (await user.api.get(path).expect(200)).body;
const listItems = async () => (await getBody('/content-items?limit=50')).items;
const listTemplates = async () => (await getBody('/program-templates')).items;

beforeEach(async () => {
  await context.db.delete(programTemplates);
  await context.db.delete(contentItems);
});

describe('loadStarterLibrary', () => {
  test('concurrent loads add each entry once', async () => {
    const results = await Promise.all([loadLibrary(), loadLibrary()]);

    expect(results).toContainEqual({ addedItemCount: 27, addedProgramCount: 3 });
    expect(results).toContainEqual({ addedItemCount: 0, addedProgramCount: 0 });
  });

  test('missingCount falls to 0', async () => {
    expect(await getBody('/starter-library')).toEqual({ missingCount: 27 });

    await loadLibrary();

    expect(await getBody('/starter-library')).toEqual({ missingCount: 0 });
  });

  test('keeps a renamed item', async () => {
    await loadLibrary();
    const path = `/content-items/${STRENGTH.core.id}`;
    await lead.api
      .put(path)
      .send({ ...(await getBody(path)), title: 'Abs' })
      .expect(200);

    await loadLibrary();

    const titles = (await listItems()).map(({ title }) => title);
    expect(titles).toContain('Abs');
    expect(titles).not.toContain(STRENGTH.core.title);
  });

  test('does not restore an archived item', async () => {
    await loadLibrary();
    await lead.api.put(`/content-items/${STRENGTH.core.id}/archive`).send({ isArchived: true });

    await loadLibrary();

    expect(await listItems()).toHaveLength(26);
  });

  test('does not restore a deleted program', async () => {
    await loadLibrary();
    const [template] = await listTemplates();
    await lead.api.delete(`/program-templates/${template.id}`);

    await loadLibrary();

    expect(await listTemplates()).toHaveLength(2);
  });

  test('refuses a coach', async () => {
    await (await createStaff('coach')).api.post('/starter-library').expect(403);
  });
});

describe('starter content', () => {
  beforeEach(loadLibrary);

  test('every item passes the validation of the editor', async () => {
    for (const item of await listItems())
      await lead.api.put(`/content-items/${item.id}`).send(item).expect(200);
  });

  test('no workout lists an exercise twice', async () => {
    for (const { title, exercises } of await listItems())
      expect(new Set(exercises.map(({ exerciseId }) => exerciseId)).size, title).toBe(exercises.length);
  });

  test('the last week of each program has more sets than the first', async () => {
    const countSets = (days) =>
      days
        .flat()
        .flatMap(({ exercises }) => exercises)
        .reduce((sum, { sets }) => sum + sets, 0);

    for (const { id, title } of await listTemplates()) {
      const { days } = await getBody(`/program-templates/${id}`);
      expect(countSets(days.slice(-7)), title).toBeGreaterThan(countSets(days.slice(0, 7)));
    }
  });
});

describe('listLibraryShelves', () => {
  beforeEach(loadLibrary);

  test('omits an empty shelf', async () => {
    const shelves = await getBody('/library-shelves', member);

    expect(shelves.map(({ key }) => key)).toEqual(['strength', 'pilates', 'short', 'breathwork']);
  });

  test('limits a shelf to the newest 8 items', async () => {
    const [{ items }] = await getBody('/library-shelves', member);

    expect(items.map(({ id }) => id)).toEqual(
      Object.values(STRENGTH)
        .slice(0, 8)
        .map(({ id }) => id),
    );
  });
});
