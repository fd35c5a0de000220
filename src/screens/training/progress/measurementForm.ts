import { z } from 'zod';

import type { Measurement, MeasurementSite } from '../../../api/generated';
import { zMeasurementInput } from '../../../api/generated/zod.gen';
import { isUnusualEntry, SITE_NAMES, SITES, summarizeSite } from '../../../utils/measurements';
import { getNumberRange } from '../../../utils/numbers';
import { createQuantitySchema, formatQuantity, type UnitSystem } from '../../../utils/units';

export interface TypedMeasurement {
  site: MeasurementSite;
  valueCm: number;
}

const RANGES_CM = new Map(
  zMeasurementInput.options.map(({ shape }) => [shape.site.value, getNumberRange(shape.value.unwrap())]),
);

/** Blank text yields `null`. */
function createSiteSchema(site: MeasurementSite, units: UnitSystem) {
  const quantitySchema = createQuantitySchema(
    'circumference',
    units,
    RANGES_CM.get(site) ?? { min: 0, max: Infinity },
  );
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(quantitySchema.nullable());
}

/** Reads one text per element of `SITES`, and outputs those that are not blank. */
export function createMeasurementsSchema(units: UnitSystem) {
  const shape = Object.fromEntries(SITES.map((site) => [site, createSiteSchema(site, units)]));
  return z.object(shape).transform((values): TypedMeasurement[] =>
    SITES.flatMap((site) => {
      const valueCm = values[site];
      return typeof valueCm === 'number' ? { site, valueCm } : [];
    }),
  );
}

/** Names each element of `typed` that is far from its site's entries around `date`. Empty when none is. */
export function describeUnusualValues(
  typed: TypedMeasurement[],
  date: string,
  measurements: Measurement[],
  units: UnitSystem,
): string {
  return typed
    .filter(({ site, valueCm }) =>
      isUnusualEntry({ date, valueCm }, summarizeSite(measurements, site).entries),
    )
    .map(
      ({ site, valueCm }) =>
        `${SITE_NAMES[site]} ${formatQuantity('circumference', valueCm, units)} is far from your other entries.`,
    )
    .join(' ');
}
