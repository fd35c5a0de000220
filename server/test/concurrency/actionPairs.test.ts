import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getMember } from '../../src/services/members.js';
import { startTestServer } from '../support/testServer.js';
import { ASSIGNMENT_ACTIONS } from './assignmentActions.js';
import { COMMUNICATION_ACTIONS } from './communicationActions.js';
import { listViolations } from './invariants.js';
import { LOG_ACTIONS } from './logActions.js';
import { createOrganization, replaceDepartedUsers } from './organization.js';
import { PLAN_ACTIONS } from './planActions.js';
import { sendSimultaneously } from './simultaneousStart.js';

const server = await startTestServer();
const { context } = server;

const SEED = Number(process.env.CONCURRENCY_SEED ?? 13);
const ROUND_COUNT = Number(process.env.CONCURRENCY_ROUND_COUNT ?? 2);

/**
 * An action makes the reads that a screen would make, and returns a function that sends its write. It
 * returns nothing when it has nothing to act on.
 */
const ACTIONS = { ...ASSIGNMENT_ACTIONS, ...PLAN_ACTIONS, ...LOG_ACTIONS, ...COMMUNICATION_ACTIONS };
const ACTION_NAMES = Object.keys(ACTIONS);

function createPicker(seed) {
  const [numbers] = fc.sample(fc.infiniteStream(fc.noBias(fc.nat())), { seed, numRuns: 1 });
  return (items) => items[numbers.next().value % items.length];
}

/** The users whom both actions of a pair involve. `staff` is often the coach of `member`. */
async function pickParticipants(organization, pick) {
  const { admin, members, staffUsers } = organization;
  const member = pick([...members, members[0], members[1]]);
  const { coachId } = await getMember(context, member.id);
  const assignedStaff = staffUsers.find(({ id }) => id === coachId);
  const staff = pick([assignedStaff, undefined]) ?? pick(staffUsers);
  return {
    ...organization,
    server,
    pick,
    member,
    staff,
    coach: assignedStaff ?? admin,
    otherMember: pick(members.filter((other) => other !== member)),
    successor: pick(staffUsers.filter((other) => other !== staff)),
  };
}

/** Pairs `name` with itself, with an action that changes an assignment, or with any action. */
function pickPair(name, pick) {
  const otherName = pick(
    pick([[name], Object.keys(ASSIGNMENT_ACTIONS), Object.keys(ASSIGNMENT_ACTIONS), ACTION_NAMES]),
  );
  return pick([
    [name, otherName],
    [otherName, name],
  ]);
}

/** Returns the name, status and problem code of each action that had something to act on. */
async function runPair(participants, names) {
  const actions = [];
  for (const name of names) {
    const send = await ACTIONS[name](participants);
    if (send) actions.push({ name, send });
  }
  const responses = await sendSimultaneously(
    context,
    actions.map(({ send }) => send),
  );
  return responses.map(({ status, body }, index) => ({
    name: actions[index].name,
    status,
    code: body?.code,
    detail: body?.detail,
  }));
}

test(
  `concurrent pairs of actions cause no server error and break no invariant (seed ${SEED})`,
  { timeout: ROUND_COUNT * 90_000 },
  async () => {
    const pick = createPicker(SEED);
    const succeededNames = new Set();

    for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex += 1) {
      const organization = await createOrganization(server);
      const [shuffledNames] = fc.sample(
        fc.shuffledSubarray(ACTION_NAMES, { minLength: ACTION_NAMES.length }),
        { seed: SEED + roundIndex, numRuns: 1 },
      );
      for (const name of shuffledNames) {
        const results = await runPair(await pickParticipants(organization, pick), pickPair(name, pick));

        const description = `round ${roundIndex}: ${JSON.stringify(results)}`;
        // A 400 means that the action's input no longer matches the API.
        expect(
          results.filter(({ status }) => status >= 500 || status === 400),
          description,
        ).toEqual([]);
        expect(await listViolations(context), description).toEqual([]);
        for (const result of results) if (result.status < 300) succeededNames.add(result.name);
        await replaceDepartedUsers(server, organization);
      }
      await server.runJobs();
      expect(await listViolations(context), `after the jobs of round ${roundIndex}`).toEqual([]);
    }

    // Fails the run if too many actions are refused before they can conflict.
    expect(succeededNames.size).toBeGreaterThan(ACTION_NAMES.length * 0.75);
  },
);
