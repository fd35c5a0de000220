import type { Appearance } from './appearances';
import { project, traceChain, type ChainNode } from './paths';
import type { LimbJoints, Skeleton, SpineJoint } from './skeleton';
import type { Camera, Shape } from './types';
import { interpolateVectors, translate, type Vector } from './vectors';

const SHOE = ['#FFFFFF', '#C3C8D0'] as const;
/** From this yaw on, both sides of the body face the camera and neither is shaded. */
const FRONTAL_YAW = 60;

function offsetFromJoint({ center, front, up, right }: SpineJoint, [x, y, z]: Vector): Vector {
  return translate(translate(translate(center, front, x), up, y), right, z);
}

/** Limbs are layered against the trunk's depth, which is 0. */
export function getLimbDepth(limb: LimbJoints, parent: SpineJoint, camera: Camera): number {
  const levelCamera = { ...camera, elevation: 0 };
  const getOffset = (point: Vector) =>
    project(point, levelCamera)[2] - project(parent.center, levelCamera)[2];
  return camera.yaw < FRONTAL_YAW ? getOffset(limb.root) : 20 + getOffset(limb.middle) / 10;
}

function drawTrunk(skeleton: Skeleton, { skin, leggings, top, build }: Appearance, camera: Camera): Shape[] {
  const { pelvis, waist, chest, shoulders, head } = skeleton;
  const createNode = (joint: SpineJoint, offset: Vector, radius: number): ChainNode => [
    offsetFromJoint(joint, offset),
    radius * build,
  ];
  const traceBothSides = (trace: (side: number) => string) => trace(1) + trace(-1);
  const topPath = traceBothSides((side) =>
    traceChain(
      camera,
      createNode(waist, [0, 0, 3.5 * side], 12.5),
      createNode(chest, [2, -1, 5 * side], 15),
      createNode(shoulders, [0, -1, 9 * side], 9.5),
    ),
  );
  const hipsPath = traceBothSides((side) =>
    traceChain(
      camera,
      createNode(pelvis, [-1, 0, 8 * side], 17),
      createNode(waist, [0, -10, 3 * side], 13.5),
    ),
  );
  const neckPath = traceChain(camera, [offsetFromJoint(shoulders, [0, 3, 0]), 6.5], [head.center, 5.5]);
  return [
    { path: neckPath, fill: skin[1], depth: -0.2 },
    { path: topPath, fill: top, depth: 0 },
    { path: hipsPath, fill: leggings[0], depth: 0.1 },
  ];
}

function drawHead({ head }: Skeleton, { skin, hair, hairstyle }: Appearance, camera: Camera): Shape[] {
  const traceNodes = (first: ChainNode, ...nodes: ChainNode[]) => {
    const locate = ([offset, radius]: ChainNode): ChainNode => {
      const [x, y, z] = offsetFromJoint(head, offset);
      // Hair rests on the floor when the figure is supine.
      return [[x, Math.max(y, radius), z], radius];
    };
    return traceChain(camera, locate(first), ...nodes.map(locate));
  };
  const backHair = traceNodes([[-2, 3, 0], 15.5], [[-3, 1, 0], 14]) + traceNodes(...hairstyle);
  const face =
    traceNodes([[3, 1, 0], 11.5], [[5.5, -8, 0], 7.5]) + traceNodes([[12, 1, 0], 2], [[15, -3, 0], 2]);
  const fringe =
    traceNodes([[-4, 2, 11], 4], [[1, 10, 6], 6.5], [[8, 12, -1], 5], [[3, 9, -9], 4.5]) +
    traceNodes([[-4, 4, 4], 8], [[0, 10, 0], 7]);
  return [
    { path: backHair, fill: hair, depth: -0.3 },
    { path: face, fill: skin[0], depth: 0.3 },
    { path: fringe, fill: hair, depth: 0.4 },
  ];
}

export function drawBody(skeleton: Skeleton, appearance: Appearance, camera: Camera): Shape[] {
  const { skin, leggings, build } = appearance;
  const getShadeIndex = (depth: number) => (depth < 0 ? 1 : 0);

  function drawLeg(leg: LimbJoints): Shape[] {
    const depth = getLimbDepth(leg, skeleton.pelvis, camera) / 2;
    const path = traceChain(
      camera,
      [leg.root, 16.5 * build],
      [leg.middle, 9.5 * build],
      [interpolateVectors(leg.middle, leg.end, 0.3), 9.8 * build],
      [interpolateVectors(leg.middle, leg.end, 0.93), 5.2],
    );
    const shoePath = traceChain(camera, [leg.end, 6.5], [leg.tip, 4]);
    return [
      { path: shoePath, fill: SHOE[getShadeIndex(depth)], depth },
      { path, fill: leggings[getShadeIndex(depth)], depth: depth + 0.1 },
    ];
  }

  function drawArm(arm: LimbJoints): Shape {
    const depth = getLimbDepth(arm, skeleton.shoulders, camera);
    const path = traceChain(
      camera,
      [arm.root, 7.5 * build],
      [arm.middle, 5.6 * build],
      [interpolateVectors(arm.middle, arm.end, 0.82), 3.9],
      [arm.end, 5],
    );
    return { path, fill: skin[getShadeIndex(depth)], depth };
  }

  return [
    ...drawTrunk(skeleton, appearance, camera),
    ...drawHead(skeleton, appearance, camera),
    ...skeleton.legs.flatMap(drawLeg),
    ...skeleton.arms.map(drawArm),
  ];
}
