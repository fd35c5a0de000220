import { createNetworkError, createProblemResponse, type RecordedRequest } from './mockApi';

/**
 * One record under the server's version rule, whose first save is stored but loses its response. Pass `save`
 * to `mockApi`. `getStored` returns the saved fields over `baseFields`, with `id` and `version`.
 */
export function createRecordWithLostResponse(baseFields: Record<string, any> = {}) {
  let stored: { id: string; version: string; fields: object } | undefined;
  let saveCount = 0;
  const getStored = () => ({
    ...baseFields,
    ...stored?.fields,
    ...(stored && { id: stored.id, version: stored.version }),
  });

  function save({ params, body: { id, version, ...fields } }: RecordedRequest) {
    if (JSON.stringify(fields) !== JSON.stringify(stored?.fields)) {
      if (stored && version !== stored.version) return createProblemResponse(409, 'edit_conflict');
      stored = { id: id ?? Object.values(params).at(-1), version: `save-${saveCount}`, fields };
    }
    return saveCount++ === 0 ? createNetworkError() : getStored();
  }

  return { save, getStored };
}
