import { z } from 'zod';

export const macroTargetSchema = z
  .object({
    id: z.uuid(),
    kcal: z.int(),
    proteinG: z.int(),
    carbsG: z.int(),
    fatG: z.int(),
    effectiveFrom: z.string(),
    setBy: z.uuid().nullable(),
  })
  .meta({ id: 'MacroTarget' });
