import { subDays } from 'date-fns';
import { lt } from 'drizzle-orm';
import { passwordResetCodes, sessions, sessionTokens } from '../../db/schema/accounts.js';
import { rateLimits } from '../../db/schema/infrastructure.js';
import { defineJob } from '../jobQueue.js';
import { SESSION_IDLE_DAYS } from './sessions.js';

export const deleteExpiredCredentialsJob = defineJob({
  name: 'deleteExpiredCredentials',
  schedule: '17 * * * *',
  async run({ db, clock }) {
    const now = clock.now();
    await db.delete(sessions).where(lt(sessions.expiresAt, now));
    // Superseded tokens are kept this long so that their reuse is detected.
    await db.delete(sessionTokens).where(lt(sessionTokens.accessExpiresAt, subDays(now, SESSION_IDLE_DAYS)));
    await db.delete(passwordResetCodes).where(lt(passwordResetCodes.expiresAt, now));
    await db.delete(rateLimits).where(lt(rateLimits.expire, now.getTime()));
  },
});
