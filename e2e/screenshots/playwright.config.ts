import { createConfig } from '../support/createConfig';

export default createConfig('--scratch screenshots', { testDir: '.', testMatch: '*.screens.ts' });
