import type { DemoSeed } from './index.js';

export const seedCheckIns: DemoSeed = async () => {};
