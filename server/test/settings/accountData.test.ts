import { existsSync, readFileSync } from 'node:fs';
import { eq, getTableName, sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { DEV_PASSWORD } from '../../dev/factories/accounts.js';
import { getSampleUrl, insertMedia } from '../../dev/factories/media.js';
import { seedDemoOnce } from '../../dev/seed/index.js';
import { users } from '../../src/db/schema/accounts.js';
import { forumPosts, forumTopics } from '../../src/db/schema/community.js';
import { mediaFiles } from '../../src/db/schema/media.js';
import { EXPORTED_TABLES } from '../../src/services/settings/exportedTables.js';
import { PHOTO, uploadFile } from '../media/fixtures.js';
import { startTestServer } from '../support/testServer.js';
import { downloadExport } from './downloadExport.js';

const { context, createMember, createStaff, db, runJobs, signInUser } = await startTestServer();
await seedDemoOnce(context);

/** Every table that the export leaves out, by reason. */
const UNEXPORTED_TABLES = {
  credentials: [
    'device_tokens',
    'email_codes',
    'known_devices',
    'revoked_tokens',
    'session_tokens',
    'sessions',
    'staff_invitations',
  ],
  staffOnly: [
    'absences',
    'automatic_drafts',
    'broadcasts',
    'meal_draft_requests',
    'meal_plan_drafts',
    'saved_replies',
    'staff_notes',
  ],
  derived: [
    'activity_email_claims',
    'announced_states',
    'check_in_reminders',
    'exercise_checkpoints',
    'stored_report_members',
    'stored_reports',
    'streak_checkpoints',
    'threads',
    'weekly_plan_publications',
  ],
  infrastructure: ['clamped_timestamps', 'rate_limits', 'socket_io_attachments'],
  program: [
    'content_items',
    'exercises',
    'food_stems',
    'foods',
    'products',
    'forum_held_terms',
    'forum_topics',
    'group_sessions',
    'onboarding_cohorts',
    'program_template_items',
    'program_templates',
    'recipe_pictures',
    'recipe_revisions',
    'recipes',
    'session_series',
  ],
};

async function listTableNames() {
  const { rows } = await db.execute(sql`select tablename from pg_tables where schemaname = 'public'`);
  return rows.map(({ tablename }) => tablename);
}

async function listTablesContaining(text) {
  const matchingNames = [];
  for (const name of await listTableNames()) {
    const { rowCount } = await db.execute(
      sql`select from ${sql.identifier(name)} as candidate where strpos(candidate::text, ${text}) > 0 limit 1`,
    );
    if (rowCount) matchingNames.push(name);
  }
  return matchingNames;
}

async function signInDemoMember(name) {
  const [user] = await db
    .select()
    .from(users)
    .where(eq(users.email, `${name}@example.com`));
  return signInUser(user);
}

async function createMemberWithVideo() {
  const member = await createMember();
  const source = getSampleUrl('rotated-with-location.mov');
  const mediaId = await insertMedia(context, { kind: 'form_check', source, memberId: member.id });
  const [{ storageKey }] = await db.select().from(mediaFiles).where(eq(mediaFiles.id, mediaId));
  return { member, mediaId, filePath: context.mediaStorage.getPath(storageKey, 'full.mp4') };
}

async function deleteAccount(member, shouldErasePosts = false) {
  await member.api.post('/me/deletion').send({ password: DEV_PASSWORD, shouldErasePosts }).expect(204);
  await runJobs();
}

describe('database catalog', () => {
  test('has no table that is neither exported nor exempted', async () => {
    const classifiedNames = [
      ...EXPORTED_TABLES.map(({ table }) => getTableName(table)),
      ...Object.values(UNEXPORTED_TABLES).flat(),
    ];

    expect((await listTableNames()).sort()).toEqual(classifiedNames.sort());
  });

  test('has no owner column that survives the deletion of its user', async () => {
    const { rows } = await db.execute(sql`
      select attrelid::regclass as table_name, attname as column_name
      from pg_attribute join pg_class on pg_class.oid = attrelid
      where relnamespace = 'public'::regnamespace and relkind = 'r' and attname in ('member_id', 'user_id')
        and not exists (
          select from pg_constraint where conrelid = attrelid and attnum = any(conkey) and confdeltype = 'c'
        )`);

    expect(rows).toEqual([]);
  });
});

describe('exportAccountData', () => {
  test("includes the member's logs, with the titles of their workouts", async () => {
    const { readRows } = await downloadExport(await signInDemoMember('maya'));

    expect(readRows('workout_logs')[0]).toMatchObject({ title: expect.stringMatching(/\w/) });
  });

  test("includes the member's media files", async () => {
    const { member, mediaId, filePath } = await createMemberWithVideo();

    const { entries } = await downloadExport(member);

    expect(readFileSync(filePath).equals(entries[`media/form_check/${mediaId}.mp4`])).toBe(true);
  });

  test('omits an image that staff uploaded to the thread but did not send', async () => {
    const [lead, member] = [await createStaff('lead'), await createMember()];
    const { body: image } = await uploadFile(
      lead,
      { kind: 'message_image', memberId: member.id },
      PHOTO,
    ).expect(200);

    const { entries, allText } = await downloadExport(member);

    expect([...Object.keys(entries), allText].join()).not.toContain(image.id);
  });

  test('has no list of missing files when none is missing', async () => {
    const { member } = await createMemberWithVideo();

    const { entries } = await downloadExport(member);

    expect(Object.keys(entries)).not.toContain('missing_files.csv');
  });

  test("includes no other member's rows", async () => {
    const otherMember = await signInDemoMember('priya');

    const { allText } = await downloadExport(await signInDemoMember('maya'));

    expect(allText).not.toContain(otherMember.id);
  });

  test('omits the password hash and the purchase token', async () => {
    const { allText } = await downloadExport(await signInDemoMember('maya'));

    expect(allText).not.toMatch(/\$argon2|purchaseToken/);
  });

  test.each(['pending_payment', 'lapsed'])('is available to a member who is %s', async (status) => {
    const member = await createMember({ status });

    const { readRows } = await downloadExport(member);

    expect(readRows('users')).toMatchObject([{ email: member.email }]);
  });

  test.each(['=1+1', '+1', '-1+1', '@SUM(A1)'])('escapes the formula %s', async (displayName) => {
    const { readRows } = await downloadExport(await createMember({ displayName }));

    expect(readRows('users')[0].displayName).toBe(`'${displayName}`);
  });
});

describe('deleteAccount', () => {
  test.each(['priya', 'sana', 'nora'])('leaves the id, email and name of %s in no table', async (name) => {
    const member = await signInDemoMember(name);

    await deleteAccount(member);

    for (const text of [member.id, member.email, member.displayName]) {
      expect(await listTablesContaining(text), text).toEqual([]);
    }
  });

  test("removes the member's stored media files", async () => {
    const { member, filePath } = await createMemberWithVideo();

    await deleteAccount(member);

    expect(existsSync(filePath)).toBe(false);
  });

  test.each([
    [false, 'My first push-up!'],
    [true, null],
  ])(
    'with shouldErasePosts %s leaves an anonymous post whose body is %j',
    async (shouldErasePosts, expectedBody) => {
      const member = await createMember();
      const [topic] = await db
        .insert(forumTopics)
        .values({
          id: crypto.randomUUID(),
          name: member.id,
          description: '',
          position: 0,
          isStaffOnly: false,
          isArchived: false,
        })
        .returning();
      const now = context.clock.now();
      await db.insert(forumPosts).values({
        id: crypto.randomUUID(),
        topicId: topic.id,
        authorId: member.id,
        body: 'My first push-up!',
        state: 'visible',
        createdAt: now,
        publishedAt: now,
      });

      await deleteAccount(member, shouldErasePosts);

      const posts = await db.select().from(forumPosts).where(eq(forumPosts.topicId, topic.id));
      expect(posts).toMatchObject([{ authorId: null, body: expectedBody }]);
    },
  );
});
