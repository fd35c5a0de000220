import { randomUUID } from 'node:crypto';

import type { Media } from '../../src/api/generated';

export function createMedia(overrides: Partial<Media> = {}): Media {
  const id = overrides.id ?? randomUUID();
  return {
    id,
    kind: 'form_check',
    status: 'ready',
    pose: null,
    width: 720,
    height: 1280,
    durationSeconds: 42,
    url: `/media/${id}/content?signature=1`,
    thumbnailUrl: null,
    expiresAt: '2100-01-01T00:00:00.000Z',
    ...overrides,
  };
}
