import type { DemoSeed } from './index.js';

export const seedNutrition: DemoSeed = async () => {};
