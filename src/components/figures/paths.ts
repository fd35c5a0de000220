import type { Camera } from './types';
import { rotate, type Vector } from './vectors';

export type Point = readonly [x: number, y: number];
/** A point of a chain, and the chain's radius there. */
export type ChainNode = readonly [center: Vector, radius: number];

export const SIDE_CAMERA: Camera = { yaw: 14, elevation: 6 };

/** Projects `point` orthographically to SVG coordinates and a depth toward the camera. */
export function project(point: Vector, { yaw, elevation }: Camera): Vector {
  const [x, y, depth] = rotate(point, { twist: yaw, roll: elevation });
  return [x, -y, depth];
}

function formatPoint([x, y]: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** All paths wind clockwise, so concatenated paths fill as their union. */
export function traceEllipse(
  [x, y]: Point,
  radiusX: number,
  radiusY = radiusX,
  sweepFlag: 0 | 1 = 1,
): string {
  const arc = `A${formatPoint([radiusX, radiusY])} 0 1 ${sweepFlag} `;
  const start = formatPoint([x - radiusX, y]);
  return `M${start}${arc}${formatPoint([x + radiusX, y])}${arc}${start}Z`;
}

export function tracePolygon(points: readonly Point[]): string {
  return `M${points.map(formatPoint).join('L')}Z`;
}

/** Traces the convex hull of two circles. */
export function traceCapsule(from: Point, fromRadius: number, to: Point, toRadius = fromRadius): string {
  const distance = Math.hypot(to[0] - from[0], to[1] - from[1]);
  if (distance <= Math.abs(fromRadius - toRadius) + 0.5) {
    return fromRadius > toRadius ? traceEllipse(from, fromRadius) : traceEllipse(to, toRadius);
  }
  const heading = Math.atan2(to[1] - from[1], to[0] - from[0]);
  const tangentAngle = Math.acos((fromRadius - toRadius) / distance);
  const formatTangent = ([x, y]: Point, radius: number, angle: number) =>
    formatPoint([x + radius * Math.cos(heading + angle), y + radius * Math.sin(heading + angle)]);
  // Each end is two arcs, because one arc of nearly 180° is unstable after rounding.
  const traceEnd = (center: Point, radius: number, angles: number[]) =>
    angles.map((angle) => `A${radius} ${radius} 0 0 1 ${formatTangent(center, radius, angle)}`).join('');
  return (
    `M${formatTangent(from, fromRadius, -tangentAngle)}L${formatTangent(to, toRadius, -tangentAngle)}` +
    traceEnd(to, toRadius, [0, tangentAngle]) +
    `L${formatTangent(from, fromRadius, tangentAngle)}` +
    traceEnd(from, fromRadius, [Math.PI, -tangentAngle]) +
    'Z'
  );
}

export function projectToPoint(point: Vector, camera: Camera): Point {
  const [x, y] = project(point, camera);
  return [x, y];
}

/** Traces tapered capsules through consecutive `nodes`. */
export function traceChain(camera: Camera, first: ChainNode, ...nodes: ChainNode[]): string {
  return nodes
    .map(([center, radius], index) => {
      const [previousCenter, previousRadius] = nodes[index - 1] ?? first;
      return traceCapsule(
        projectToPoint(previousCenter, camera),
        previousRadius,
        projectToPoint(center, camera),
        radius,
      );
    })
    .join('');
}
