import type { Camera, FreeLimb, PlantedLimb, Pose, Prop } from '../types';
import { rotate, translate, type Vector } from '../vectors';

export const FRONT_CAMERA: Camera = { yaw: 82, elevation: 6 };
export const ANGLED_CAMERA: Camera = { yaw: 45, elevation: 10 };
export const FLOOR_FRONT_CAMERA: Camera = { yaw: 80, elevation: 20 };

export const DUMBBELLS: Prop = { kind: 'dumbbellPair' };
export const SHARED_DUMBBELL: Prop = { kind: 'sharedDumbbell' };
export const KETTLEBELL: Prop = { kind: 'kettlebell' };
export const BAND_BETWEEN_HANDS: Prop = { kind: 'band', from: ['right', 'hand'], to: ['left', 'hand'] };
export const BAND_UNDER_FEET: Prop[] = [
  { kind: 'band', from: ['right', 'toe'], to: ['right', 'hand'] },
  { kind: 'band', from: ['left', 'toe'], to: ['left', 'hand'] },
];

export function createBench(fromX: number, toX: number, height = 56): Prop {
  return { kind: 'bench', fromX, toX, height };
}

/** `x` is the ankle's position while the foot is flat. `heel` lifts the heel by that many degrees. */
export function plantFoot(x: number, { y = 0, z = 14, heel = 0, flare = 0 } = {}): PlantedLimb {
  return { at: [x + 20, y + 4, z], foot: 76 - heel, flare };
}

export function plantHand(x: number, { y = 5, z = 20, flare = 0 } = {}): PlantedLimb {
  return { at: [x, y, z], flare };
}

export function aimLimb(upper: number, lower = upper, rest: Omit<FreeLimb, 'angles'> = {}): FreeLimb {
  return { angles: [upper, lower], ...rest };
}

/** Places a straight body that leans by `pitch` around a joint `distance` below the hip. */
export function leanFrom([x, y]: readonly [number, number], distance: number, pitch: number) {
  const pivot: Vector = [x, y, 0];
  return { hip: translate(pivot, rotate([0, 1, 0], { pitch }), distance), pitch };
}

/** Places the trunk by its shoulders, for a pose in which they rest on the floor or a bench. */
export function hangFromShoulders(shoulders: readonly [number, number], pitch: number) {
  return leanFrom(shoulders, -70, pitch);
}

export const HANGING_ARMS = aimLimb(0, 4);
export const HANDS_AT_CHEST = aimLimb(25, 150, { spread: [6, -26] });
export const HANDS_ON_HIPS = aimLimb(-30, 42, { spread: [32, -30] });
export const TABLETOP_LEGS = aimLimb(178, 92, { foot: 110 });
export const KNEELING_LEGS = aimLimb(0, -88, { foot: -82 });

export const STANDING: Pose = { hip: [2, 138, 0], arms: HANGING_ARMS, legs: plantFoot(0) };
export const HINGED: Pose = { ...STANDING, hip: [-38, 126, 0], pitch: 66, nod: -6 };
export const SUPINE: Pose = {
  hip: [0, 18, 0],
  pitch: -90,
  arms: plantHand(15, { z: 28 }),
  legs: plantFoot(62),
};
export const BRIDGE: Pose = { ...SUPINE, ...hangFromShoulders([-70, 16], -116), nod: 30 };
export const PRONE: Pose = {
  hip: [0, 18, 0],
  pitch: 90,
  arms: aimLimb(-82),
  legs: aimLimb(-85, -88, { foot: -84 }),
};
export const QUADRUPED: Pose = { hip: [0, 75, 0], pitch: 76, arms: plantHand(68), legs: KNEELING_LEGS };
export const LONG_SITTING: Pose = {
  hip: [0, 18, 0],
  arms: aimLimb(88),
  legs: aimLimb(85, 88, { foot: 160 }),
};

/** The ankle of a plank on the toes, and its legs. */
export const PLANK_ANKLE = [-132, 25] as const;
export const PLANK_LEGS: PlantedLimb = { at: [-130, 4, 13], foot: 5 };
export const HIGH_PLANK: Pose = {
  ...leanFrom(PLANK_ANKLE, 129, 70),
  arms: plantHand(52, { z: 24, flare: 0.4 }),
  legs: PLANK_LEGS,
};
