import { readdirSync } from 'node:fs';

import { createConfig } from '../support/createConfig';

// Each project gets a new worker, whose `demoServer` fixture seeds a new demo, so no area sees another's changes.
const projects = readdirSync(__dirname)
  .filter((fileName) => fileName.endsWith('.screens.ts'))
  .map((fileName) => ({ name: fileName.replace('.screens.ts', ''), testMatch: fileName }));

export default createConfig(null, { testDir: '.', projects });
