import type { DemoSeed } from './index.js';

export const seedCoaching: DemoSeed = async () => {};
