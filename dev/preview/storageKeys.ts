/** The preview's localStorage keys, which flow tests write too. */
export const PREVIEW_STORAGE_KEYS = {
  apiUrl: 'preview:apiUrl',
  credentials: 'preview:credentials',
  isDevMenuHidden: 'preview:isDevMenuHidden',
  isMediaAccessDenied: 'preview:isMediaAccessDenied',
  offersOutcome: 'preview:offersOutcome',
};
