import type { DemoSeed } from './index.js';

export const seedHabits: DemoSeed = async () => {};
