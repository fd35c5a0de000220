import type { DemoSeed } from './index.js';

export const seedCommunity: DemoSeed = async () => {};
