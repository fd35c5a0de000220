import { z } from 'zod';
import { MEASUREMENT_RANGES_CM, MEASUREMENT_SITES } from '../../domain/habits/measurements.js';
import { logFields } from '../common.js';

export const measurementSchema = z
  .object({
    site: z.enum(MEASUREMENT_SITES).meta({ id: 'MeasurementSite' }),
    date: z.string(),
    value: z.number().nullable().meta({ description: 'Centimeters. Null once cleared.' }),
  })
  .meta({ id: 'Measurement' });

function createSiteInputSchema(site: (typeof MEASUREMENT_SITES)[number]) {
  const { min, max } = MEASUREMENT_RANGES_CM[site];
  return z.object({ ...logFields, site: z.literal(site), value: z.number().min(min).max(max).nullable() });
}

const [firstSite, ...otherSites] = MEASUREMENT_SITES;

export const measurementInputSchema = z
  .discriminatedUnion('site', [createSiteInputSchema(firstSite), ...otherSites.map(createSiteInputSchema)])
  .meta({ id: 'MeasurementInput' });
