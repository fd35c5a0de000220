import type { DemoSeed } from './index.js';

export const seedMedia: DemoSeed = async () => {};
