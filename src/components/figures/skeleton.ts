import type { Demonstration, FreeLimb, Limb, LimbPair, PlantedLimb, Pose, Trunk } from './types';
import {
  calculateCrossProduct,
  interpolate,
  interpolateVectors,
  measureDistance,
  normalize,
  rotate,
  subtract,
  toRadians,
  translate,
  type Vector,
} from './vectors';

export const BONE_LENGTHS = { arms: 44, legs: 64 } as const;
const FOOT_LENGTH = 21;

type LimbKind = keyof typeof BONE_LENGTHS;
/** 1 is the right side and -1 the left. */
type Side = 1 | -1;

export interface SpineJoint {
  center: Vector;
  front: Vector;
  up: Vector;
  right: Vector;
}

/** Shoulder, elbow and hand, or hip, knee and ankle. An arm's `tip` equals its `end`. */
export interface LimbJoints {
  root: Vector;
  middle: Vector;
  end: Vector;
  tip: Vector;
}

type Spine = Record<'pelvis' | 'waist' | 'chest' | 'shoulders' | 'head', SpineJoint>;
export type Skeleton = Spine & Record<LimbKind, readonly [right: LimbJoints, left: LimbJoints]>;

function solveSpine({ hip, pitch = 0, curl = 0, nod = 0, roll = 0, bend = 0, twist = 0 }: Trunk): Spine {
  /** `share` is the part of the spine's flexion and twist that has accumulated, from 0 to 1. */
  function createJoint(origin: Vector, length: number, share: number, extraPitch = 0): SpineJoint {
    const rotation = {
      pitch: pitch + curl * (share - 0.5) + extraPitch,
      roll: roll + bend * share,
      twist: twist * share,
    };
    const up = rotate([0, 1, 0], rotation);
    const center = translate(origin, up, length);
    return { center, up, front: rotate([1, 0, 0], rotation), right: rotate([0, 0, 1], rotation) };
  }
  const pelvis = createJoint(hip, 0, 0);
  const waist = createJoint(hip, 26, 0);
  const chest = createJoint(waist.center, 28, 0.6);
  const shoulders = createJoint(chest.center, 16, 1);
  return { pelvis, waist, chest, shoulders, head: createJoint(shoulders.center, 32, 1, nod) };
}

function getDirection(angle: number, spread: number, rotation: { roll?: number; twist?: number }): Vector {
  const [radians, spreadRadians] = [toRadians(angle), toRadians(spread)];
  const inPlane = Math.cos(spreadRadians);
  return rotate(
    [Math.sin(radians) * inPlane, -Math.cos(radians) * inPlane, Math.sin(spreadRadians)],
    rotation,
  );
}

function getLimb(pair: LimbPair, side: Side): Limb {
  if ('length' in pair) return pair[side === 1 ? 0 : 1];
  return 'at' in pair ? { ...pair, at: [pair.at[0], pair.at[1], pair.at[2] * side] } : pair;
}

function getRoot(spine: Spine, kind: LimbKind, side: Side): Vector {
  return kind === 'arms'
    ? translate(spine.shoulders.center, spine.shoulders.right, 18 * side)
    : translate(spine.pelvis.center, spine.pelvis.right, 9 * side);
}

function solveFreeLimb(limb: FreeLimb, trunk: Trunk, kind: LimbKind, side: Side): LimbJoints {
  const { angles, spread = kind === 'arms' ? [6, 3] : [1, 1], foot = angles[1] + 55 } = limb;
  const rotation = { roll: trunk.roll, twist: kind === 'arms' ? trunk.twist : 0 };
  const root = getRoot(solveSpine(trunk), kind, side);
  const middle = translate(root, getDirection(angles[0], spread[0] * side, rotation), BONE_LENGTHS[kind]);
  const end = translate(middle, getDirection(angles[1], spread[1] * side, rotation), BONE_LENGTHS[kind]);
  const footDirection = getDirection(foot, spread[1] * side, rotation);
  return { root, middle, end, tip: translate(end, footDirection, kind === 'legs' ? FOOT_LENGTH : 0) };
}

/** A limb that cannot reach `at` is drawn straight and stretched, so the contact point never moves. */
function solvePlantedLimb(limb: PlantedLimb, trunk: Trunk, kind: LimbKind, side: Side): LimbJoints {
  const { at: tip, flare = 0, foot = 0 } = limb;
  const spine = solveSpine(trunk);
  const root = getRoot(spine, kind, side);
  const footDirection = getDirection(foot, (10 + 20 * Math.min(flare, 1)) * side, { roll: trunk.roll });
  const end = translate(tip, footDirection, kind === 'legs' ? -FOOT_LENGTH : 0);

  const { right } = kind === 'legs' ? spine.pelvis : spine.shoulders;
  const axis = normalize(subtract(end, root));
  const kneeDirection = normalize(calculateCrossProduct(right, axis));
  const outward = calculateCrossProduct(axis, kneeDirection);
  const hingeDirection = translate([0, 0, 0], kneeDirection, kind === 'legs' ? 1 : -1);
  const pole = normalize(translate(hingeDirection, outward, flare * side));
  const offset = Math.sqrt(Math.max(0, BONE_LENGTHS[kind] ** 2 - (measureDistance(root, end) / 2) ** 2));
  return { root, middle: translate(interpolateVectors(root, end, 0.5), pole, offset), end, tip };
}

function solveLimb(pose: Pose, kind: LimbKind, side: Side): LimbJoints {
  const limb = getLimb(pose[kind], side);
  return 'at' in limb ? solvePlantedLimb(limb, pose, kind, side) : solveFreeLimb(limb, pose, kind, side);
}

/** Turns each bone from its direction in `from` to its direction in `to`, so the joints move on arcs. */
function swingLimb(from: LimbJoints, to: LimbJoints, root: Vector, fraction: number): LimbJoints {
  function extend(origin: Vector, start: keyof LimbJoints, stop: keyof LimbJoints): Vector {
    const [fromBone, toBone] = [subtract(from[stop], from[start]), subtract(to[stop], to[start])];
    const length = interpolate(Math.hypot(...fromBone), Math.hypot(...toBone), fraction);
    return translate(origin, normalize(interpolateVectors(fromBone, toBone, fraction)), length);
  }
  const middle = extend(root, 'root', 'middle');
  const end = extend(middle, 'middle', 'end');
  return { root, middle, end, tip: extend(end, 'end', 'tip') };
}

function interpolateTrunks(from: Trunk, to: Trunk, fraction: number): Trunk {
  const trunk: Trunk = { hip: interpolateVectors(from.hip, to.hip, fraction) };
  for (const key of ['pitch', 'curl', 'nod', 'roll', 'bend', 'twist'] as const) {
    trunk[key] = interpolate(from[key] ?? 0, to[key] ?? 0, fraction);
  }
  return trunk;
}

/** Solves the joints at `progress`, from 0 at the start of the movement to 1 at its end. */
export function solveSkeleton(
  { poses, isCircular, stepHeight = 0 }: Demonstration,
  progress: number,
): Skeleton {
  const transitionCount = isCircular ? poses.length : poses.length - 1;
  const index = Math.min(Math.floor(progress * transitionCount), transitionCount - 1);
  const fraction = progress * transitionCount - index;
  const [from = poses[0], to = poses[0]] = poses.slice(index);
  const trunk = interpolateTrunks(from, to, fraction);
  const spine = solveSpine(trunk);

  function moveLimb(kind: LimbKind, side: Side): LimbJoints {
    const [fromLimb, toLimb] = [getLimb(from[kind], side), getLimb(to[kind], side)];
    if (!('at' in fromLimb && 'at' in toLimb)) {
      const root = getRoot(spine, kind, side);
      return swingLimb(solveLimb(from, kind, side), solveLimb(to, kind, side), root, fraction);
    }
    const isStepping = kind === 'legs' && measureDistance(fromLimb.at, toLimb.at) > 0;
    const lift = isStepping ? stepHeight * Math.sin(Math.PI * fraction) : 0;
    const limb = {
      at: translate(interpolateVectors(fromLimb.at, toLimb.at, fraction), [0, lift, 0]),
      flare: interpolate(fromLimb.flare ?? 0, toLimb.flare ?? 0, fraction),
      foot: interpolate(fromLimb.foot ?? 0, toLimb.foot ?? 0, fraction),
    };
    return solvePlantedLimb(limb, trunk, kind, side);
  }

  return {
    ...spine,
    arms: [moveLimb('arms', 1), moveLimb('arms', -1)],
    legs: [moveLimb('legs', 1), moveLimb('legs', -1)],
  };
}
