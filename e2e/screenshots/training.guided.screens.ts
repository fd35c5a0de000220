import type { Page } from '@playwright/test';
import { subDays } from 'date-fns';
import { randomUUID } from 'node:crypto';

import type { MemberCatalog } from '../../src/api/generated';
import { toLocalDate } from '../../src/utils/dates';
import { pressButton } from '../support/joining';
import { createWorkout, findExercise, saveTrainingProfile } from '../support/training';
import { callApi, createAccount, expect, setOffline, signInAccount, test } from './fixtures';

test('guided sets', async ({ openDemo, capture }) => {
  const lead = await signInAccount('rosa@example.com');
  const member = await createAccount({ intake: { injuries: 'Left knee aches on deep lunges' } });
  const contentId = await createWorkout(lead, 'Strong legs and back', [
    { name: 'Romanian deadlift', sets: 3, reps: 8, maxReps: 12 },
    { name: 'Reverse lunge', isSupersetWithNext: true },
    { name: 'One-arm row', reps: 8, maxReps: 12 },
    { name: 'Assisted pull-up', sets: 1 },
  ]);
  const lunge = await findExercise(lead, 'Reverse lunge');
  await callApi(lead, 'PUT', `/members/${member.id}/exercises/${lunge.id}/adjustment`, {
    substituteId: (await findExercise(lead, 'Hip thrust')).id,
    loadKg: null,
    cue: '',
    acceptedConflicts: [],
  });
  await saveTrainingProfile(member, { dumbbellsKg: [8, 12.5, 22, 24], soreAreas: ['knee'] });
  const completedAt = subDays(new Date(), 1);
  await callApi(member, 'PUT', `/members/${member.id}/workout-logs/${randomUUID()}`, {
    contentId,
    date: toLocalDate(completedAt),
    completedAt,
    updatedAt: completedAt,
    rpe: 7,
    exercises: [
      { name: 'Romanian deadlift', measure: 'reps', sets: Array(3).fill({ loadKg: 22, reps: 12 }) },
    ],
    isDeleted: false,
  });

  const page = await openDemo(member, `/player/${contentId}`);
  await expect(page.getByText(/so try 24 kg/)).toBeVisible();
  await capture(page, 'set');
  await pressButton(page, 'Set done');
  await capture(page, 'rest');
  await pressButton(page, 'Swap Romanian deadlift');
  await capture(page, 'swap');
  await page.getByRole('dialog').getByRole('button', { name: /×/ }).first().click();
  await pressButton(page, 'Show all exercises');
  await capture(page, 'list-swapped');
  await pressButton(page, 'Guided mode');
  await pressButton(page, 'Skip rest');
  await pressButton(page, 'This hurts');
  await page.getByRole('radio', { name: 'Lower back' }).click();
  await page.getByRole('tab', { name: 'Skip it' }).click();
  await capture(page, 'pain');
  await pressButton(page, 'Tell my coach');
  await expect(page.getByText('Flagged for your coach')).toBeVisible();
  await capture(page, 'superset-substitute');
  await pressButton(page, 'Set done');
  await page.getByLabel('load in kg', { exact: true }).fill('900');
  await capture(page, 'invalid-load');
  await pressButton(page, 'How to do One-arm row');
  await capture(page, 'instructions');
  await pressButton(page, 'Close');
  await pressButton(page, 'Skip One-arm row');
  await pressButton(page, 'Set done');
  await pressButton(page, 'Skip rest');
  await setOffline(page, true);
  await capture(page, 'assisted-offline');
  await pressButton(page, 'Set done');
  await capture(page, 'recap');
});

/** A video belongs to one item, so the demo's is attached to the exercise `name` in the response only. */
function attachClip(page: Page, name: string, clipId: string) {
  return page.route(/members\/[^/]+\/exercises$/, async (route) => {
    const response = await route.fetch();
    const catalog: MemberCatalog = await response.json();
    const exercises = catalog.exercises.map((other) => (other.name === name ? { ...other, clipId } : other));
    await route.fulfill({ response, json: { ...catalog, exercises } });
  });
}

test('guided hold and staff clip', async ({ openDemo, capture }) => {
  const lead = await signInAccount('rosa@example.com');
  const { items } = await callApi(lead, 'GET', '/content-items?search=lower+body');
  const { videoId } = await callApi(lead, 'GET', `/content-items/${items[0].id}`);
  const name = 'Half-kneeling single-arm overhead press';
  await callApi(lead, 'PUT', `/exercises/${randomUUID()}`, {
    ...(await findExercise(lead, 'Shoulder press')),
    version: undefined,
    name,
  });
  const contentId = await createWorkout(lead, 'Core and shoulders', [
    { name: 'Side plank', reps: 30 },
    { name },
  ]);

  const page = await openDemo(await createAccount(), `/player/${contentId}`, {
    preparePage: async (newPage) => {
      await newPage.clock.install();
      await attachClip(newPage, name, videoId);
    },
  });
  await pressButton(page, 'Start timer');
  await page.clock.fastForward('00:12');
  await expect(page.getByText('First side')).toBeVisible();
  await capture(page, 'hold');
  await pressButton(page, 'Pause');
  await page.reload();
  await expect(page.getByText('Paused')).toBeVisible();
  await capture(page, 'hold-resumed');
  await pressButton(page, 'Skip Side plank');
  await capture(page, 'clip');
});
