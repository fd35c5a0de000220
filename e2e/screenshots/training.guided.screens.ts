import type { Page } from '@playwright/test';
import { subDays } from 'date-fns/subDays';
import { randomUUID } from 'node:crypto';

import { toLocalDate } from '../../src/utils/dates';
import { pressButton } from '../support/joining';
import { getSamplePath, pickFile } from '../support/media';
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

test('guided hold and staff clip', async ({ openDemo, capture }) => {
  const lead = await signInAccount('rosa@example.com');
  const name = 'Half-kneeling single-arm overhead press';
  const coachPage = await openDemo('dana', '/content/exercises');
  await expect(coachPage.getByText('Assisted pull-up')).toBeVisible();
  await capture(coachPage, 'coach-catalog');
  await pressButton(coachPage, 'Add an exercise');
  await coachPage.getByRole('textbox', { name: 'Name' }).fill(name);
  await pickFile(coachPage, 'Upload clip', getSamplePath('library/lowerBody.mp4'));
  await expect(coachPage.getByRole('button', { name: 'Remove clip' })).toBeVisible();
  await capture(coachPage, 'coach-clip');
  await coachPage.getByRole('radio', { name: 'Push' }).last().click();
  await pressButton(coachPage, 'Add to the catalog');
  await expect(coachPage.getByText('Added to the catalog')).toBeVisible();
  const contentId = await createWorkout(lead, 'Core and shoulders', [
    { name: 'Side plank', reps: 30 },
    { name },
  ]);

  const page = await openDemo(await createAccount(), `/player/${contentId}`, {
    preparePage: (newPage) => newPage.clock.install(),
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

/** Emulates the phone's text size for the text that is on screen. Icon glyphs and inputs do not scale. */
function scaleText(page: Page, scale: number): Promise<void> {
  return page.locator('[dir=auto]:not(input, [data-scaled])').evaluateAll((elements, factor) => {
    for (const element of elements.filter(({ textContent }) => /\w/.test(textContent ?? ''))) {
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
      element.dataset.scaled = 'true';
    }
  }, scale);
}

test('guided mode at 130% text', async ({ openDemo, capture }) => {
  const contentId = await createWorkout(await signInAccount('rosa@example.com'), 'Large text', [
    { name: 'Bulgarian split squat', sets: 1, reps: 8, maxReps: 12 },
    { name: 'Side plank', reps: 30 },
  ]);
  const page = await openDemo(await createAccount(), `/player/${contentId}`);
  for (const [name, buttonName] of [
    ['set', 'Set done'],
    ['rest', 'Skip rest'],
    ['timed', 'Start timer'],
    ['hold', 'Pause'],
  ]) {
    await expect(page.getByRole('button', { name: buttonName })).toBeVisible();
    await scaleText(page, 1.3);
    await capture(page, `large-text-${name}`);
    await page.getByRole('button', { name: buttonName }).click();
  }
});

test('a mistyped load', async ({ openDemo, capture }) => {
  const lead = await signInAccount('rosa@example.com');
  const contentId = await createWorkout(lead, 'Squats', [{ name: 'Goblet squat', sets: 1 }]);
  const page = await openDemo('maya', `/player/${contentId}`);
  await page.getByLabel('load in kg', { exact: true }).fill('140');
  await pressButton(page, 'Set done');
  await pressButton(page, 'Complete');
  await expect(page.getByText(/over twice your best/)).toBeVisible();
  await capture(page, 'unusual-load');
  await pressButton(page, 'Check');
  await expect(page.getByLabel('Goblet squat set 1 load')).toBeVisible();
});
