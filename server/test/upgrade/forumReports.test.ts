import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { forumReports } from '../../src/db/schema/community.js';
import { deletePost, findInQueue } from '../community/fixtures.js';
import { startUpgradedServer } from './upgradedServer.js';

const REPORTED_POST = { id: 'ce6eecd5-4553-46b0-955b-a1ea9cc13f03' };
const DELETED_POST = { id: '00000000-0000-4000-8000-000000000001' };

const { db, signInDemoUser } = await startUpgradedServer((client) =>
  client.query(`
    update forum_posts set state = 'visible' where id = '${REPORTED_POST.id}';
    insert into forum_posts (id, topic_id, state, created_at)
      select '${DELETED_POST.id}', topic_id, 'visible', created_at from forum_posts limit 1;
    insert into forum_reports (post_id, reporter_id, reason, details, created_at)
      select '${DELETED_POST.id}', reporter_id, 'spam', '', created_at from forum_reports limit 1`),
);

test('an open version 1 report keeps its text and author when the post is deleted', async () => {
  await deletePost(await signInDemoUser('jade'), REPORTED_POST).expect(204);

  const { post, reports } = await findInQueue(await signInDemoUser('rosa'), REPORTED_POST);

  expect(post.author.displayName).toBe('Jade Okafor');
  expect(reports).toMatchObject(Array(3).fill({ reportedBody: expect.stringContaining('skip dinner') }));
});

test('an open version 1 report of a deleted post is resolved', async () => {
  const reports = await db.select().from(forumReports).where(eq(forumReports.postId, DELETED_POST.id));

  expect(reports).toMatchObject([{ isResolved: true, reportedBody: null }]);
});
