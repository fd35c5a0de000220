export const MEASUREMENT_SITES = ['waist', 'hips', 'chest', 'thigh', 'arm'] as const;

/** The accepted circumference of each site. */
export const MEASUREMENT_RANGES_CM = {
  waist: { min: 45, max: 220 },
  hips: { min: 60, max: 240 },
  chest: { min: 55, max: 220 },
  thigh: { min: 30, max: 130 },
  arm: { min: 15, max: 80 },
};

/** Per site, besides its first entry: 2 years of weekly entries. */
export const MAX_LISTED_MEASUREMENT_COUNT = 104;
