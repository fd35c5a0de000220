import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { MEMBER_ID } from '../../../../test/factories/accounts';
import { createMemberCatalog, createPersonalizedExercise } from '../../../../test/factories/training';
import { createProblemResponse, mockApi } from '../../../../test/mockApi';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { createRecordWithLostResponse } from '../../../../test/versionedRecord';
import { ExerciseEditorScreen } from './ExerciseEditorScreen';
import { MemberExercisesScreen } from './MemberExercisesScreen';
import { TrainingSetupScreen } from './TrainingSetupScreen';

const CATALOG_PATH = '/members/:memberId/exercises';
const bridge = createPersonalizedExercise({ name: 'Glute bridge', loadType: 'none', isScheduled: false });

async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

async function waitForBody(requests, index = 0) {
  await waitFor(() => expect(requests).toHaveLength(index + 1));
  return requests[index].body;
}

describe('MemberExercisesScreen', () => {
  const RESOLUTION_PATH = '/members/:memberId/pain-reports/:reportId/resolution';
  const report = {
    id: 'report-1',
    exerciseId: createPersonalizedExercise().id,
    date: '2027-01-11',
    area: 'knee',
    note: '',
  };

  async function renderExercises(squatFields, catalogFields = {}) {
    const squat = createPersonalizedExercise({ alternativeIds: [bridge.id], ...squatFields });
    mockApi('get', '/members/:memberId/overview', {
      id: MEMBER_ID,
      displayName: 'Maya',
      today: '2027-01-11',
    });
    mockApi('get', CATALOG_PATH, createMemberCatalog({ exercises: [squat, bridge], ...catalogFields }));
    const requests = mockApi('put', `${CATALOG_PATH}/:exerciseId/adjustment`);
    await renderWithProviders(<MemberExercisesScreen route={{ params: { memberId: MEMBER_ID } }} />);
    return requests;
  }

  test('keeping an exercise accepts the conflicts that it shows', async () => {
    const requests = await renderExercises({ conflicts: ['knee'] });

    await pressControl('button', /Loads her knee/);
    await pressControl('button', 'Save');

    expect(await waitForBody(requests)).toMatchObject({ substituteId: null, acceptedConflicts: ['knee'] });
  });

  test('a cue for an exercise replaced for pregnancy keeps the replacement', async () => {
    const performed = { exerciseId: bridge.id, reason: 'pregnancy', openConflicts: [] };
    const requests = await renderExercises({ conflicts: ['pregnancy'], performed });

    await pressControl('button', /She does Glute bridge instead/);
    fireEvent.changeText(await screen.findByLabelText(/Your cue/), 'Slowly');
    await pressControl('button', 'Save');

    expect(await waitForBody(requests)).toMatchObject({ substituteId: bridge.id, acceptedConflicts: [] });
  });

  test('a substitution resolves the pain report of its exercise', async () => {
    const resolutions = mockApi('put', RESOLUTION_PATH);
    await renderExercises({ conflicts: ['pain'] }, { painReports: [report] });

    await pressControl('button', 'Adjust Goblet squat');
    await pressControl('radio', /Glute bridge/);
    await pressControl('button', 'Save and resolve');

    await screen.findByText('Glute bridge replaces it in every workout');
    expect(resolutions).toMatchObject([{ params: { reportId: 'report-1' } }]);
  });

  test("a correction replaces the saved adjustment after its report's resolution failed", async () => {
    const exercises = [createPersonalizedExercise({ conflicts: ['pain'] })];
    await renderExercises({ conflicts: ['pain'] }, { painReports: [report] });
    const record = createRecordWithLostResponse({ exerciseId: report.exerciseId });
    mockApi('put', `${CATALOG_PATH}/:exerciseId/adjustment`, record.save);
    mockApi('put', RESOLUTION_PATH, createProblemResponse(500, 'internal_error'));
    await pressControl('button', 'Adjust Goblet squat');
    fireEvent.changeText(await screen.findByLabelText(/Your cue/), 'Slwoly');
    await pressControl('button', 'Save and resolve');
    await screen.findByText("You're offline.");
    mockApi('get', CATALOG_PATH, () =>
      createMemberCatalog({ exercises, painReports: [report], adjustments: [record.getStored()] }),
    );
    await pressControl('button', 'Save and resolve');
    await screen.findByText(/Something went wrong/);
    mockApi('put', RESOLUTION_PATH);

    fireEvent.changeText(screen.getByLabelText(/Your cue/), 'Slowly');
    await pressControl('button', 'Save and resolve');

    await screen.findByText('Saved for every workout');
    expect(record.getStored().cue).toBe('Slowly');
  });
});

describe('TrainingSetupScreen', () => {
  const profile = {
    equipment: ['dumbbells'],
    dumbbellsKg: [4],
    kettlebellsKg: [],
    soreAreas: [],
    version: 'version-1',
  };

  async function renderSetup(reply) {
    mockApi('get', CATALOG_PATH, createMemberCatalog({ profile }));
    const requests = mockApi('put', '/members/:memberId/training-profile', reply);
    await renderWithProviders(<TrainingSetupScreen />);
    return requests;
  }

  test('adds a typed size with a decimal comma', async () => {
    const requests = await renderSetup(profile);

    fireEvent.changeText(await screen.findByLabelText(/Another dumbbell size/), '2,5');
    await pressControl('button', 'Add dumbbell size');
    await pressControl('button', 'Save changes');

    expect((await waitForBody(requests)).dumbbellsKg).toEqual([2.5, 4]);
  });

  test('a correction after a lost response replaces the first attempt', async () => {
    const record = createRecordWithLostResponse(profile);
    await renderSetup(record.save);
    await pressControl('checkbox', 'Wrist');
    await pressControl('button', 'Save changes');
    await screen.findByText("You're offline.");
    mockApi('get', CATALOG_PATH, () => createMemberCatalog({ profile: record.getStored() }));

    await pressControl('checkbox', 'Wrist');
    await pressControl('button', 'Save changes');

    await screen.findByText('Saved');
    expect(record.getStored().soreAreas).toEqual([]);
  });

  test("keeps another device's sore area after an edit conflict", async () => {
    const requests = await renderSetup(createProblemResponse(409, 'edit_conflict'));
    await pressControl('checkbox', 'Wrist');
    mockApi(
      'get',
      CATALOG_PATH,
      createMemberCatalog({ profile: { ...profile, soreAreas: ['knee'], version: 'version-2' } }),
    );

    await pressControl('button', 'Save changes');
    await screen.findByText(/Sore areas: Knee/);
    await pressControl('button', 'Save changes');

    expect(await waitForBody(requests, 1)).toMatchObject({
      soreAreas: ['knee', 'wrist'],
      version: 'version-2',
    });
  });
});

test('ExerciseEditorScreen saves one cue for each typed line', async () => {
  mockApi('get', '/exercises', [bridge]);
  const requests = mockApi('put', '/exercises/:exerciseId', bridge);
  await renderWithProviders(<ExerciseEditorScreen route={{ params: undefined }} />);

  fireEvent.changeText(await screen.findByLabelText('Name'), 'Skater');
  fireEvent.changeText(screen.getByLabelText(/Cues/), 'Land softly.\r\n\n Chest up. ');
  await pressControl('radio', 'Lunge');
  await pressControl('button', 'Add to the catalog');

  expect(await waitForBody(requests)).toMatchObject({
    name: 'Skater',
    cues: ['Land softly.', 'Chest up.'],
    suitsPregnancy: false,
  });
});

describe('ExerciseEditorScreen after a create whose response was lost', () => {
  async function saveWithLostResponse() {
    const record = createRecordWithLostResponse(bridge);
    mockApi('get', '/exercises', () => [record.getStored()]);
    mockApi('put', '/exercises/:exerciseId', record.save);
    await renderWithProviders(<ExerciseEditorScreen route={{ params: undefined }} />);
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Sktaer');
    await pressControl('radio', 'Lunge');
    await pressControl('button', 'Add to the catalog');
    await screen.findByText("You're offline.");
    return record;
  }

  test('a corrected name replaces the first attempt', async () => {
    const record = await saveWithLostResponse();

    fireEvent.changeText(screen.getByLabelText('Name'), 'Skater');
    await pressControl('button', 'Add to the catalog');

    await screen.findByText('Added to the catalog');
    expect(record.getStored().name).toBe('Skater');
  });

  test('a changed measure conflicts and names the stored one', async () => {
    await saveWithLostResponse();

    await pressControl('radio', 'Time');
    await pressControl('button', 'Add to the catalog');

    expect(await screen.findByText(/Counted in: Reps/)).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Time' })).toBeNull();
  });
});
