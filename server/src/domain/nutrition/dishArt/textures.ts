import { PRODUCE_SHAPES } from './produceShapes.js';
import {
  type Colors,
  createEllipsePath,
  darkenColor,
  fillCircle,
  fillPath,
  listDiscPositions,
  ORIGIN,
  placeMarkup,
  type Random,
  repeatMarkup,
  roundNumber,
  strokePath,
  toPoint,
} from './svg.js';

type DrawTexture = (colors: Colors, radius: number, random: Random) => string;

/** One path of short round-capped strokes, which renders faster than an element per grain. */
function createGrainsPath(radius: number, spacing: number, length: number, random: Random): string {
  return listDiscPositions(Math.round((radius / spacing) ** 2), radius - 3 - length, random(0, 360))
    .map(
      ({ point: [x, y] }) =>
        `M${roundNumber(x + random(-3, 3))} ${roundNumber(y + random(-3, 3))}l${toPoint(random(0, 360), length)}`,
    )
    .join('');
}

function createGrainTexture(spacing: number, length: number, width: number): DrawTexture {
  return ([light, dark], radius, random) => {
    const topPath = createGrainsPath(radius, spacing, length, random);
    return (
      fillCircle(ORIGIN, radius - 2, dark) +
      strokePath(createGrainsPath(radius, spacing, length, random), light, width, 0.6) +
      placeMarkup([0.6, 1.2], strokePath(topPath, darkenColor(dark, 0.15), width, 0.6)) +
      strokePath(topPath, light, width)
    );
  };
}

function createArcPath(radius: number, startDegrees: number, sweepDegrees: number): string {
  const largeArcFlag = sweepDegrees > 180 ? 1 : 0;
  return `M${toPoint(startDegrees, radius)}A${radius} ${radius} 0 ${largeArcFlag} 1 ${toPoint(startDegrees + sweepDegrees, radius)}`;
}

/** Each fills a disc of `radius` at the origin. */
export const TEXTURES = {
  rice: createGrainTexture(6.2, 8, 4.6),
  granules: createGrainTexture(5, 0.5, 5.4),
  lentils: createGrainTexture(7, 1.5, 9),
  oats: ([light, dark], radius, random) =>
    fillCircle(ORIGIN, radius, dark) +
    strokePath(createGrainsPath(radius - 4, 11, 5, random), light, 9, 0.75) +
    strokePath(createGrainsPath(radius - 4, 18, 5, random), darkenColor(dark, 0.15), 6, 0.35),
  cream: ([light, dark], radius, random) =>
    fillCircle(ORIGIN, radius, dark) +
    repeatMarkup(4, (index) =>
      strokePath(
        createArcPath(roundNumber(radius * (0.22 + index * 0.21)), random(0, 360), 200),
        light,
        radius / 14,
        0.65,
      ),
    ),
  curds: ([light, dark], radius, random) =>
    fillCircle(ORIGIN, radius, dark) + strokePath(createGrainsPath(radius - 4, 8, 3, random), light, 11, 0.9),
  broth: ([light, dark], radius, random) =>
    fillCircle(ORIGIN, radius, dark) +
    fillCircle([-4, -4], radius * 0.88, light, 0.45) +
    strokePath(createGrainsPath(radius - 8, 22, 0.5, random), light, 8, 0.9),
  noodles: ([light, dark], radius, random) =>
    fillCircle(ORIGIN, radius - 2, dark) +
    strokePath(
      repeatMarkup(Math.floor(radius / 9), (index) => createEllipsePath(radius - 7 - index * 8)),
      light,
      5.2,
      0.8,
    ) +
    repeatMarkup(Math.round(radius / 4.5), () => {
      const curlRadius = radius * random(0.3, 0.6);
      const [startDegrees, sweepDegrees] = [random(0, 360), random(130, 250)];
      const strands = repeatMarkup(3, (index) =>
        createArcPath(roundNumber(curlRadius - index * 8), startDegrees + index * 9, sweepDegrees),
      );
      const center = toPoint(random(0, 360), (radius - curlRadius - 3) * random(0.65, 1));
      return placeMarkup(center, strokePath(strands, dark, 9) + strokePath(strands, light, 5.6));
    }),
  leaves: (colors, radius, random) =>
    fillPath(createEllipsePath(radius - 8), darkenColor(colors[1], 0.35)) +
    listDiscPositions(Math.round((radius / 17) ** 2), radius - 18)
      .map(({ point }) => {
        const { outline, drawDetails } = PRODUCE_SHAPES.leaf;
        const leaf = strokePath(outline, darkenColor(colors[1], 0.3), 2, 0.6) + fillPath(outline, colors[1]);
        return placeMarkup(point, leaf + drawDetails(colors, random), random(0, 360));
      })
      .join(''),
} satisfies Record<string, DrawTexture>;

export type TextureName = keyof typeof TEXTURES;
