import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { forumTopics } from '../../src/db/schema/community.js';
import { saveReply, startForumServer } from './fixtures.js';

const { db, lead, createPost, createTopic } = await startForumServer();

const DEFAULT_FIELDS = { description: '', isStaffOnly: false, isArchived: false };

const saveTopic = ({ id = randomUUID(), ...fields }) =>
  lead.api.put(`/forum/topics/${id}`).send({ ...DEFAULT_FIELDS, ...fields });
const listTopics = async () => (await lead.api.get('/forum')).body.topics;
const getTopic = async (topicId) => (await listTopics()).find(({ id }) => id === topicId);

test("an archived topic is excluded from the member's forum", async () => {
  const { author, post } = await createPost();

  await saveTopic({ ...(await getTopic(post.topic.id)), isArchived: true }).expect(204);

  expect((await author.api.get('/forum')).text).not.toContain(post.topic.id);
  expect((await author.api.get('/forum/posts?limit=100')).text).not.toContain(post.id);
});

test('an archived topic refuses replies', async () => {
  const { author, post } = await createPost();

  await saveTopic({ ...(await getTopic(post.topic.id)), isArchived: true }).expect(204);

  expect((await saveReply(author, post)).body.code).toBe('topic_closed');
});

test('a name cannot repeat another with different case or spacing', async () => {
  await createTopic({ name: 'Small wins' });

  expect((await saveTopic({ name: ' small  WINS ' })).body.code).toBe('topic_name_taken');
});

test('concurrent topics of one name store one topic', async () => {
  const responses = await Promise.all(Array.from({ length: 6 }, () => saveTopic({ name: 'Recipes' })));

  expect(responses.map(({ status }) => status).sort()).toEqual([204, 409, 409, 409, 409, 409]);
});

test('a topic that already shares its name can be archived', async () => {
  await createTopic({ name: 'Sleep' });
  const topicId = randomUUID();
  await db.insert(forumTopics).values({ ...DEFAULT_FIELDS, id: topicId, name: 'Sleep', position: 0 });

  const { status } = await saveTopic({ ...(await getTopic(topicId)), isArchived: true });

  expect(status).toBe(204);
});

test('a create that arrives twice at once succeeds twice', async () => {
  const topic = { id: randomUUID(), name: 'Training' };

  const responses = await Promise.all([saveTopic(topic), saveTopic(topic)]);

  expect(responses.map(({ status }) => status)).toEqual([204, 204]);
});

test('a stale save does not reopen an archived topic', async () => {
  const topic = await getTopic(await createTopic());
  await saveTopic({ ...topic, isArchived: true });

  const { body } = await saveTopic({ ...topic, description: 'Big and small.' });

  expect(body.code).toBe('edit_conflict');
  expect((await getTopic(topic.id)).isArchived).toBe(true);
});

test('topics are listed in the saved order', async () => {
  const topicIds = [await createTopic(), await createTopic()].reverse();
  const version = (await lead.api.get('/forum')).body.topicOrderVersion;

  await lead.api.put('/forum/topic-order').send({ topicIds, version }).expect(204);

  expect((await listTopics()).slice(0, 2).map(({ id }) => id)).toEqual(topicIds);
});

test('an order that is based on an earlier order is refused', async () => {
  const topicIds = [await createTopic(), await createTopic()];
  const version = (await lead.api.get('/forum')).body.topicOrderVersion;
  await lead.api.put('/forum/topic-order').send({ topicIds: topicIds.toReversed(), version }).expect(204);

  const { body } = await lead.api.put('/forum/topic-order').send({ topicIds, version });

  expect(body.code).toBe('edit_conflict');
});
