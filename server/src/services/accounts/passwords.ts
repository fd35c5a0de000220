import { hash, verify } from '@node-rs/argon2';
import { createSerialQueue } from '../serialQueue.js';

/** Each hash allocates 19 MiB and occupies a thread of the pool that file I/O and compression share. */
const enqueueHashing = createSerialQueue();

// Keyboards differ in how they encode accented letters; NFKC makes them one password.

/** Argon2id with the library's defaults: 19 MiB, 2 passes. */
export function hashPassword(password: string): Promise<string> {
  return enqueueHashing(() => hash(password.normalize('NFKC')));
}

/** Without a `passwordHash` it hashes anyway, so that timing does not reveal which accounts exist. */
export async function verifyPassword(passwordHash: string | undefined, password: string): Promise<boolean> {
  if (passwordHash) return enqueueHashing(() => verify(passwordHash, password.normalize('NFKC')));
  await hashPassword(password);
  return false;
}
