import type { DemoSeed } from './index.js';

export const seedMessages: DemoSeed = async () => {};
