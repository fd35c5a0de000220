const HTTPS_URL = { pattern: /^https:\/\/[^\s/]+\S*$/, description: 'an https URL' };
const EMAIL_ADDRESS = { pattern: /^[^\s@]+@[^\s@]+$/, description: 'an email address' };

/** The environment variables that index.ts inlines into the release bundle. */
const SETTING_FORMATS = {
  EXPO_PUBLIC_API_URL: HTTPS_URL,
  EXPO_PUBLIC_TERMS_URL: HTTPS_URL,
  EXPO_PUBLIC_PRIVACY_URL: HTTPS_URL,
  EXPO_PUBLIC_SUPPORT_EMAIL: EMAIL_ADDRESS,
};

function assertReleaseSettings(environment) {
  const failures = Object.entries(SETTING_FORMATS)
    .filter(([name, { pattern }]) => !pattern.test(environment[name] ?? ''))
    .map(([name, { description }]) => `${name} must be ${description}, but is "${environment[name] ?? ''}"`);
  if (failures.length > 0) throw new Error(`Invalid release settings:\n${failures.join('\n')}`);
}

const listSettingValues = (environment) => Object.keys(SETTING_FORMATS).map((name) => environment[name]);

module.exports = { assertReleaseSettings, listSettingValues };
