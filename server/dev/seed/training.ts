import type { DemoSeed } from './index.js';

export const seedTraining: DemoSeed = async () => {};
