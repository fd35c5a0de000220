import type { Vector } from './vectors';

/** The color of a material, and its shade on the side away from the camera. */
type Material = readonly [lit: string, shaded: string];
/** A sphere of hair, at an offset from the head's center in the head's own axes. */
type HairNode = readonly [offset: Vector, radius: number];

export interface Appearance {
  skin: Material;
  leggings: Material;
  top: string;
  hair: string;
  hairstyle: readonly [HairNode, ...HairNode[]];
  /** Scales the width of the trunk and limbs. */
  build: number;
}

const SKINS = {
  fair: ['#F2C9A9', '#CFA283'],
  olive: ['#D9A578', '#B3825A'],
  tan: ['#B97A56', '#925C3E'],
  brown: ['#93593A', '#714129'],
  deep: ['#6B402B', '#4F2D1D'],
} as const;

const LEGGINGS = {
  navy: ['#1B2638', '#101825'],
  plum: ['#39213F', '#25142A'],
  charcoal: ['#292D34', '#191C21'],
} as const;

// prettier-ignore
const HAIRSTYLES = {
  ponytail: [[[-14, 10, 0], 5], [[-23, 8, 2], 7], [[-25, -4, 4], 6], [[-21, -18, 5], 2]],
  bun: [[[-6, 12, 0], 5], [[-9, 20, 0], 9]],
  curls: [[[-4, 7, 0], 19], [[-7, 4, 0], 19]],
  bob: [[[-4, 2, 0], 16], [[-5, -7, 0], 14]],
  braid: [[[-13, 0, 0], 6], [[-17, -12, 3], 5], [[-18, -26, 6], 3]],
} as const;

// prettier-ignore
export const APPEARANCES: readonly [Appearance, ...Appearance[]] = [
  { skin: SKINS.tan, leggings: LEGGINGS.navy, top: '#F6EFE2', hair: '#2A1A14', hairstyle: HAIRSTYLES.ponytail, build: 1 },
  { skin: SKINS.deep, leggings: LEGGINGS.plum, top: '#FFD98A', hair: '#17100D', hairstyle: HAIRSTYLES.curls, build: 1.14 },
  { skin: SKINS.fair, leggings: LEGGINGS.charcoal, top: '#C9F2E0', hair: '#9A4B26', hairstyle: HAIRSTYLES.bun, build: 0.95 },
  { skin: SKINS.olive, leggings: LEGGINGS.navy, top: '#FFE3DC', hair: '#DADDE2', hairstyle: HAIRSTYLES.bob, build: 1.1 },
  { skin: SKINS.brown, leggings: LEGGINGS.charcoal, top: '#FFFFFF', hair: '#1D1411', hairstyle: HAIRSTYLES.bun, build: 1 },
  { skin: SKINS.fair, leggings: LEGGINGS.plum, top: '#E3DCFF', hair: '#D9AE62', hairstyle: HAIRSTYLES.ponytail, build: 1.22 },
  { skin: SKINS.olive, leggings: LEGGINGS.navy, top: '#D5ECFF', hair: '#17141A', hairstyle: HAIRSTYLES.braid, build: 0.96 },
];
