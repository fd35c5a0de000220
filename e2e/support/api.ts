import type { Authentication, CurrentUser, IntakeInput, MemberStatus, Role } from '../../src/api/generated';
import { API_URL, TIMEZONE } from './environment';

export type Account = CurrentUser & Pick<Authentication, 'tokens'> & { password?: string };

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** Calls the API as `account`. `path` can be a URL of another dev server. Rejects on any status other than 2xx. */
export async function callApi(
  account: Account | null,
  method: Method,
  path: string,
  body?: unknown,
): Promise<any> {
  const response = await fetch(new URL(path, API_URL), {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(account && { Authorization: `Bearer ${account.tokens.accessToken}` }),
    },
    body: body === undefined ? undefined : JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned status ${response.status}: ${text}`);
  return text ? JSON.parse(text) : undefined;
}

/** Calls a control route of the dev server. `path` is relative to `/dev`. */
export function callControl(method: Method, path: string, body?: unknown) {
  return callApi(null, method, `/dev${path}`, body);
}

interface AccountOptions extends Partial<
  Pick<CurrentUser, 'displayName' | 'email' | 'emailStatus' | 'timezone' | 'units'>
> {
  /** Default: `member`. */
  role?: Role;
  /** Default: `active`. */
  status?: MemberStatus;
  coachId?: string;
  /** Null puts the member on the waitlist. */
  cohortId?: string | null;
  /** Null leaves the intake unsubmitted. */
  intake?: Partial<IntakeInput> | null;
  activeDayCount?: number;
}

export async function createAccount(options: AccountOptions = {}, apiUrl = API_URL): Promise<Account> {
  const { user, tokens, password } = await callApi(null, 'POST', `${apiUrl}/dev/accounts`, {
    timezone: TIMEZONE,
    ...options,
  });
  return { ...user, tokens, password };
}

/** Creates a staff account with the given role, and an assigned member with a 1,659 kcal target. */
export async function createMemberWithTarget(coachRole: Role = 'coach') {
  const coach = await createAccount({ role: coachRole });
  const member = await createAccount({ coachId: coach.id, displayName: 'Maya Thompson' });
  const target = { kcal: 1659, proteinG: 140, carbsG: 171, fatG: 46 };
  await callApi(coach, 'PUT', `/members/${member.id}/macro-target`, target);
  return { coach, member };
}

/** Starts another auth session of an existing account. */
export async function signInAccount(email: string): Promise<Account> {
  const { user, tokens } = await callControl('POST', '/sessions', { email });
  return { ...user, tokens };
}
