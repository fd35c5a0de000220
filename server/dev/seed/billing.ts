import type { DemoSeed } from './index.js';

export const seedBilling: DemoSeed = async () => {};
