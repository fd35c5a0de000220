/** x points to the figure's front, y up from the floor, and z to the figure's right. */
export type Vector = readonly [x: number, y: number, z: number];

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function interpolate(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

/** Returns `origin + direction × distance`. */
export function translate(origin: Vector, direction: Vector, distance = 1): Vector {
  return [
    origin[0] + direction[0] * distance,
    origin[1] + direction[1] * distance,
    origin[2] + direction[2] * distance,
  ];
}

export function subtract(to: Vector, from: Vector): Vector {
  return translate(to, from, -1);
}

export function interpolateVectors(from: Vector, to: Vector, fraction: number): Vector {
  return translate(from, subtract(to, from), fraction);
}

export function measureDistance(from: Vector, to: Vector): number {
  return Math.hypot(...subtract(to, from));
}

export function normalize(vector: Vector): Vector {
  return translate([0, 0, 0], vector, 1 / (Math.hypot(...vector) || 1));
}

export function calculateCrossProduct([ax, ay, az]: Vector, [bx, by, bz]: Vector): Vector {
  return [ay * bz - az * by, az * bx - ax * bz, ax * by - ay * bx];
}

function rotatePair(first: number, second: number, degrees: number): [number, number] {
  const [sine, cosine] = [Math.sin(toRadians(degrees)), Math.cos(toRadians(degrees))];
  return [first * cosine + second * sine, second * cosine - first * sine];
}

/** Rotates by `twist` (front toward right), then `pitch` (up toward front), then `roll` (up toward right). */
export function rotate([x, y, z]: Vector, { twist = 0, pitch = 0, roll = 0 }): Vector {
  const [twistedZ, twistedX] = rotatePair(z, x, twist);
  const [pitchedX, pitchedY] = rotatePair(twistedX, y, pitch);
  const [rolledZ, rolledY] = rotatePair(twistedZ, pitchedY, roll);
  return [pitchedX, rolledY, rolledZ];
}
