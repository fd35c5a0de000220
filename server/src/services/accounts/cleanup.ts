import { subDays } from 'date-fns/subDays';
import { lt } from 'drizzle-orm';
import {
  emailCodes,
  knownDevices,
  revokedTokens,
  sessions,
  sessionTokens,
} from '../../db/schema/accounts.js';
import { rateLimits } from '../../db/schema/infrastructure.js';
import { defineJob } from '../jobQueue.js';
import { SESSION_IDLE_DAYS } from './authSessions.js';

const KNOWN_DEVICE_DAYS = 365;

export const deleteExpiredCredentialsJob = defineJob({
  name: 'deleteExpiredCredentials',
  schedule: '17 * * * *',
  async run({ db, clock }) {
    const now = clock.now();
    await db.delete(sessions).where(lt(sessions.expiresAt, now));
    // Superseded tokens are kept this long so that their reuse is detected.
    await db.delete(sessionTokens).where(lt(sessionTokens.accessExpiresAt, subDays(now, SESSION_IDLE_DAYS)));
    await db.delete(revokedTokens).where(lt(revokedTokens.expiresAt, now));
    await db.delete(knownDevices).where(lt(knownDevices.lastSeenAt, subDays(now, KNOWN_DEVICE_DAYS)));
    // An expired code is kept for a day, so that its refusal can name the cause.
    await db.delete(emailCodes).where(lt(emailCodes.expiresAt, subDays(now, 1)));
    await db.delete(rateLimits).where(lt(rateLimits.expire, now.getTime()));
  },
});
