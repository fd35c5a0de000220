import { createConfig } from './e2e/support/createConfig';

export default createConfig('--scratch e2e --no-seed', { testDir: 'e2e', testMatch: '*.spec.ts' });
