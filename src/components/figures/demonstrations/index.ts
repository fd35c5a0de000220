import { CORE } from './core';
import { LOWER_BODY } from './lowerBody';
import { PILATES } from './pilates';
import { UPPER_BODY } from './upperBody';

/** Keyed as the exercises in the server's `data/exercises.json`. */
export const DEMONSTRATIONS = new Map(Object.entries({ ...LOWER_BODY, ...UPPER_BODY, ...CORE, ...PILATES }));
