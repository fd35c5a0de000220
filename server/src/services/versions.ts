import { createHash } from 'node:crypto';
import { stringify } from 'safe-stable-stringify';
import { Problem } from '../problems/index.js';

const VERSION_LENGTH = 16;

/** A record's version is a hash of its editable fields, so no write path has to increment it. */
export function calculateVersion(editableFields: object): string {
  return createHash('sha256').update(stringify(editableFields)).digest('base64url').slice(0, VERSION_LENGTH);
}

interface Save<Fields> {
  /** The version that the client edited; undefined when the client creates the record. */
  version: string | undefined;
  /** The editable fields of the locked record; undefined when it does not exist. */
  stored: Fields | undefined;
  /** The editable fields as the save would leave them. */
  submitted: Fields;
}

/**
 * Refuses a save that would overwrite a change, or undo a deletion, made after the client read `version`. A
 * save that equals the stored record passes, so that a retry after a lost response succeeds.
 */
export function assertNoEditConflict<Fields extends object>({
  version,
  stored,
  submitted,
}: Save<Fields>): void {
  if (!stored) {
    if (version) throw new Problem('not_found', `the record with version ${version} was deleted`);
    return;
  }
  const storedVersion = calculateVersion(stored);
  if (storedVersion !== version && storedVersion !== calculateVersion(submitted)) {
    throw new Problem('edit_conflict', `version is ${version ?? 'missing'}, expected ${storedVersion}`);
  }
}
