/** The preview's localStorage keys, which flow tests write too. */
export const PREVIEW_STORAGE_KEYS = {
  apiUrl: 'preview:apiUrl',
  cameraPermission: 'preview:cameraPermission',
  credentials: 'preview:credentials',
  deviceKey: 'preview:deviceKey',
  isAppClosed: 'preview:isAppClosed',
  isDevMenuHidden: 'preview:isDevMenuHidden',
  isEmailBannerHidden: 'preview:isEmailBannerHidden',
  isShrinkingStalled: 'preview:isShrinkingStalled',
  isMediaAccessDenied: 'preview:isMediaAccessDenied',
  offersOutcome: 'preview:offersOutcome',
};
