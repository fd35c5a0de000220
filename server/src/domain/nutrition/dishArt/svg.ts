export type Point = readonly [x: number, y: number];
/** Six-digit hex colors. */
export type Colors = readonly [light: string, dark: string];
export type Random = (min?: number, max?: number) => number;

export const ORIGIN: Point = [0, 0];
const GOLDEN_ANGLE_DEGREES = 137.508;
const PARK_MILLER = { multiplier: 48271, modulus: 2147483647 };

/** A Park–Miller generator, so that equal `seedText` gives an equal picture. */
export function createRandom(seedText: string): Random {
  const { multiplier, modulus } = PARK_MILLER;
  let state = [...seedText].reduce((hash, char) => (hash * 31 + char.charCodeAt(0)) % modulus, 7) || 1;
  return (min = 0, max = 1) => {
    state = (state * multiplier) % modulus;
    return roundNumber(min + (state / modulus) * (max - min));
  };
}

export function roundNumber(value: number): number {
  return Math.round(value * 100) / 100;
}

export function repeatMarkup(count: number, render: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => render(index)).join('');
}

export function toPoint(degrees: number, radius: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return [roundNumber(radius * Math.cos(radians)), roundNumber(radius * Math.sin(radians))];
}

/** `count` evenly spread positions in a disc, outermost first, so that inner pieces lie on top. */
export function listDiscPositions(count: number, radius: number, startDegrees = 0) {
  return Array.from({ length: count }, (_, index) => {
    const degrees = (startDegrees + index * GOLDEN_ANGLE_DEGREES) % 360;
    const distance = count === 1 ? 0 : radius * Math.sqrt((index + 0.5) / count);
    return { degrees, distance, point: toPoint(degrees, distance) };
  }).reverse();
}

export function placeMarkup([x, y]: Point, markup: string, degrees = 0, scale = 1): string {
  const transform = `translate(${roundNumber(x)} ${roundNumber(y)}) rotate(${roundNumber(degrees)}) scale(${roundNumber(scale)})`;
  return `<g transform="${transform}">${markup}</g>`;
}

export function clipMarkup(id: string, path: string, markup: string): string {
  return `<clipPath id="${id}"><path d="${path}"/></clipPath><g clip-path="url(#${id})">${markup}</g>`;
}

export function fillPath(path: string, color: string, opacity = 1): string {
  return `<path d="${path}" fill="${color}" fill-opacity="${opacity}"/>`;
}

export function strokePath(path: string, color: string, width: number, opacity = 1): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-opacity="${opacity}"/>`;
}

/** A soft edge without a blur filter, which would take most of the rendering time. */
export function drawShadow(path: string): string {
  return `<path d="${path}" fill="#2a1500" fill-opacity=".24" stroke="#2a1500" stroke-opacity=".08" stroke-width="4"/>`;
}

export function drawRaised(path: string, color: string): string {
  return placeMarkup([2, 4], drawShadow(path)) + fillPath(path, color);
}

export function createEllipsePath(radiusX: number, radiusY = radiusX, [x, y]: Point = ORIGIN): string {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${roundNumber(x - radiusX)} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0z`;
}

export function fillEllipse(center: Point, radiusX: number, radiusY: number, color: string, opacity = 1) {
  return fillPath(createEllipsePath(radiusX, radiusY, center), color, opacity);
}

export function fillCircle(center: Point, radius: number, color: string, opacity = 1): string {
  return fillEllipse(center, radius, radius, color, opacity);
}

export function createRectPath(width: number, height: number, radius: number, [x, y]: Point = ORIGIN) {
  const arc = `a${radius} ${radius} 0 0 1`;
  const [sideX, sideY] = [width - 2 * radius, height - 2 * radius];
  return `M${x - sideX / 2} ${y - height / 2}h${sideX}${arc} ${radius} ${radius}v${sideY}${arc} ${-radius} ${radius}h${-sideX}${arc} ${-radius} ${-radius}v${-sideY}${arc} ${radius} ${-radius}z`;
}

/** A smooth closed curve whose radius varies by the fraction `wobble`. */
export function createBlobPath(radius: number, wobble: number, random: Random, pointCount = 12): string {
  const points = Array.from({ length: pointCount }, (_, index) =>
    toPoint((index * 360) / pointCount, radius * random(1 - wobble, 1 + wobble)),
  );
  const getPoint = (index: number) => points[index % pointCount] ?? ORIGIN;
  const formatMidpoint = (index: number) => {
    const [[x1, y1], [x2, y2]] = [getPoint(index), getPoint(index + 1)];
    return `${roundNumber((x1 + x2) / 2)} ${roundNumber((y1 + y2) / 2)}`;
  };
  const curves = repeatMarkup(pointCount, (index) => `Q${getPoint(index + 1)} ${formatMidpoint(index + 1)}`);
  return `M${formatMidpoint(0)}${curves}z`;
}

/** `fraction` 0 gives `from`, and 1 gives `to`. */
export function mixColors(from: string, to: string, fraction: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const readChannel = (color: string) => parseInt(color.slice(offset, offset + 2), 16);
    const value = Math.round(readChannel(from) + (readChannel(to) - readChannel(from)) * fraction);
    return value.toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

export function lightenColor(color: string, fraction: number): string {
  return mixColors(color, '#ffffff', fraction);
}

export function darkenColor(color: string, fraction: number): string {
  return mixColors(color, '#2a1500', fraction);
}
