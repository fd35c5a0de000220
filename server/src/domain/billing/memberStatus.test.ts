import { describe, expect, test } from 'vitest';
import { deriveActivatedAt, deriveMemberStatus } from './memberStatus.js';

const monday = new Date('2027-01-11T12:00:00Z');
const tuesday = new Date('2027-01-12T12:00:00Z');
const wednesday = new Date('2027-01-13T12:00:00Z');

describe('deriveActivatedAt', () => {
  test.each([
    ['the session, when the plan came first', tuesday, monday, tuesday],
    ['the confirmation, when the session came first', monday, tuesday, tuesday],
    ['null before the session', wednesday, monday, null],
    ['null without a confirmed plan', monday, null, null],
    ['null on the waitlist', null, monday, null],
  ])('is %s', (_, welcomeSessionAt, planConfirmedAt, expected) => {
    expect(deriveActivatedAt({ welcomeSessionAt, planConfirmedAt }, tuesday)).toEqual(expected);
  });
});

describe('deriveMemberStatus', () => {
  test.each([
    ['pending_payment', null, null],
    ['onboarding', 'active', null],
    ['active', 'active', monday],
    ['active', 'grace', monday],
    ['lapsed', 'expired', monday],
    ['lapsed', 'expired', null],
  ])('is %s for subscription state %s and activatedAt %s', (expected, state, activatedAt) => {
    expect(deriveMemberStatus(state && { state, accessEndsAt: tuesday }, activatedAt)).toBe(expected);
  });
});
