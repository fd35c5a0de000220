import { getLimbDepth } from './drawBody';
import { projectToPoint, traceCapsule, traceChain, traceEllipse, tracePolygon, type Point } from './paths';
import type { LimbJoints, Skeleton } from './skeleton';
import type { BandEnd, Camera, Prop, Shape } from './types';
import { interpolateVectors, measureDistance, normalize, subtract, translate, type Vector } from './vectors';

const WEIGHT = ['#F5B04C', '#C2852F'] as const;
const BAND_COLOR = '#FFD166';
const FURNITURE = ['#DCE3EC', '#98A5B6'] as const;
const BACKGROUND_DEPTH = -100;
const WALL_HEIGHT = 265;
const BENCH_HALF_WIDTH = 26;
const BAR_HALF_WIDTH = 78;

/** The handle is drawn perpendicular to the forearm, in the image plane. */
function traceDumbbell({ middle, end }: Pick<LimbJoints, 'middle' | 'end'>, camera: Camera): string {
  const [[elbowX, elbowY], [x, y]] = [projectToPoint(middle, camera), projectToPoint(end, camera)];
  const angle = Math.atan2(y - elbowY, x - elbowX);
  const locate = (along: number, across: number): Point => [
    x - along * Math.sin(angle) + across * Math.cos(angle),
    y + along * Math.cos(angle) + across * Math.sin(angle),
  ];
  const plates = [-18, -14, 14, 18].map((along) => traceCapsule(locate(along, -6), 4.5, locate(along, 6)));
  return traceCapsule(locate(-14, 0), 2.5, locate(14, 0)) + plates.join('');
}

function traceRing(center: Point, radiusX: number, radiusY: number): string {
  return traceEllipse(center, radiusX + 2, radiusY + 2) + traceEllipse(center, radiusX - 2, radiusY - 2, 0);
}

function locateBandEnd(end: BandEnd, { arms, legs }: Skeleton): Vector {
  if (end.length === 3) return end;
  const index = end[0] === 'right' ? 0 : 1;
  return { hand: arms[index].end, knee: legs[index].middle, toe: legs[index].tip }[end[1]];
}

function drawBench({ fromX, toX, height, z = 0 }: Extract<Prop, { kind: 'bench' }>, camera: Camera): Shape[] {
  const [farZ, nearZ, seatY] = [z - BENCH_HALF_WIDTH, z + BENCH_HALF_WIDTH, height - 4];
  const legs = [fromX + 7, toX - 7].flatMap((x) =>
    [farZ, nearZ].map((legZ) => traceChain(camera, [[x, seatY, legZ], 2.5], [[x, 2, legZ], 2.5])),
  );
  const rails = [-1, -0.5, 0, 0.5, 1].map((share) => {
    const railZ = z + share * BENCH_HALF_WIDTH;
    return traceChain(camera, [[fromX, seatY, railZ], 5], [[toX, seatY, railZ], 5]);
  });
  return [
    { path: legs.join(''), fill: FURNITURE[1], depth: BACKGROUND_DEPTH },
    { path: rails.join(''), fill: FURNITURE[0], depth: BACKGROUND_DEPTH + 1 },
  ];
}

/** Returns the points that the view box must contain for `prop`. */
export function getPropExtent(prop: Prop): Vector[] {
  switch (prop.kind) {
    case 'bench':
      return [prop.fromX, prop.toX].map((x) => [x, 0, prop.z ?? 0]);
    case 'wall':
      return [[prop.x, WALL_HEIGHT - 20, 0]];
    case 'bar':
      return [BAR_HALF_WIDTH, -BAR_HALF_WIDTH].map((z) => [prop.x, prop.height, z]);
    case 'post':
      return [[prop.x, 0, prop.z]];
    default:
      return [];
  }
}

export function drawProp(prop: Prop, skeleton: Skeleton, camera: Camera): Shape[] {
  const [rightArm, leftArm] = skeleton.arms;
  const grip = {
    middle: interpolateVectors(rightArm.middle, leftArm.middle, 0.5),
    end: interpolateVectors(rightArm.end, leftArm.end, 0.5),
  };
  const getHandDepth = (arm: LimbJoints) => getLimbDepth(arm, skeleton.shoulders, camera) - 0.05;
  const gripDepth = Math.min(getHandDepth(rightArm), 15);

  function drawDumbbell(arm: LimbJoints): Shape {
    const depth = getHandDepth(arm);
    return { path: traceDumbbell(arm, camera), fill: WEIGHT[depth < 0 ? 1 : 0], depth };
  }

  function drawRing(from: Vector, to: Vector, depth: number): Shape {
    const radius = measureDistance(from, to) / 2 - 3;
    const center = projectToPoint(interpolateVectors(from, to, 0.5), camera);
    return { path: traceRing(center, radius, 48 - radius), fill: WEIGHT[0], depth };
  }

  switch (prop.kind) {
    case 'dumbbellPair':
      return skeleton.arms.map(drawDumbbell);
    case 'rightDumbbell':
      return [drawDumbbell(rightArm)];
    case 'sharedDumbbell':
      return [{ path: traceDumbbell(grip, camera), fill: WEIGHT[0], depth: gripDepth }];
    case 'uprightDumbbell': {
      const levelForearm = { middle: translate(grip.end, [-1, 0, 0]), end: grip.end };
      return [{ path: traceDumbbell(levelForearm, camera), fill: WEIGHT[0], depth: gripDepth }];
    }
    case 'kettlebell': {
      const direction = normalize(subtract(grip.end, grip.middle));
      const locate = (distance: number) => projectToPoint(translate(grip.end, direction, distance), camera);
      const path = traceRing(locate(8), 9, 9) + traceEllipse(locate(25), 15);
      return [{ path, fill: WEIGHT[0], depth: gripDepth }];
    }
    case 'handRing':
      return [drawRing(rightArm.end, leftArm.end, gripDepth)];
    case 'kneeRing':
      return [drawRing(skeleton.legs[0].middle, skeleton.legs[1].middle, 1)];
    case 'band': {
      const [from, to] = [locateBandEnd(prop.from, skeleton), locateBandEnd(prop.to, skeleton)];
      return [{ path: traceChain(camera, [from, 2], [to, 2]), fill: BAND_COLOR, depth: gripDepth }];
    }
    case 'bench':
      return drawBench(prop, camera);
    case 'wall': {
      // prettier-ignore
      const corners: Vector[] = [[prop.x, 0, 45], [prop.x, WALL_HEIGHT, 45], [prop.x, WALL_HEIGHT, -45], [prop.x, 0, -45]];
      const path = tracePolygon(corners.map((corner) => projectToPoint(corner, camera)));
      return [{ path, fill: '#FFFFFF40', depth: BACKGROUND_DEPTH }];
    }
    case 'post': {
      const path = traceChain(camera, [[prop.x, 0, prop.z], 4], [[prop.x, WALL_HEIGHT - 20, prop.z], 4]);
      return [{ path, fill: FURNITURE[0], depth: BACKGROUND_DEPTH }];
    }
    case 'bar': {
      const createNode = (y: number, z: number) => [[prop.x, y, z], 3] as const;
      const path = traceChain(
        camera,
        createNode(0, BAR_HALF_WIDTH),
        createNode(prop.height, BAR_HALF_WIDTH),
        createNode(prop.height, -BAR_HALF_WIDTH),
        createNode(0, -BAR_HALF_WIDTH),
      );
      return [{ path, fill: FURNITURE[0], depth: BACKGROUND_DEPTH }];
    }
  }
}
