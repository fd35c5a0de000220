import sharp from 'sharp';
import type { Pose } from '../../src/domain/media/media.js';

export interface Figure {
  skinColor: string;
  topColor: string;
  /** Scales the waist and hips; 1 is the default build. */
  widthScale: number;
}

const HAIR_COLOR = '#2A1A14';
const LEGGINGS_COLOR = '#1B2333';

const drawLimb = (points: string, width: number, color: string) =>
  `<polyline points="${points}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

function drawBody(pose: Pose, { skinColor, topColor, widthScale }: Figure): string {
  const isSide = pose === 'side';
  const [shoulder, waist, hip] = isSide
    ? [36, 31 * widthScale, 46 * widthScale]
    : [58, 44 * widthScale, 68 * widthScale];
  const sides = isSide ? [0] : [-1, 1];
  const legs = sides.map(
    (side) =>
      drawLimb(`${side * 27},560 ${side * 25},690`, 33, LEGGINGS_COLOR) +
      drawLimb(`${side * hip * 0.5},440 ${side * 29},555`, isSide ? hip * 1.4 : hip * 0.85, LEGGINGS_COLOR) +
      drawLimb(`${side * 25},712 ${side * 32 + (isSide ? 28 : 0)},716`, 22, '#F1F4F8'),
  );
  const arms = sides.map((side) =>
    drawLimb(`${side * 62},234 ${side * 86},335 ${side * (hip + 30) + (isSide ? 10 : 0)},435`, 25, skinColor),
  );
  const face =
    pose === 'back' ? '' : `<ellipse cx="${isSide ? 10 : 0}" cy="152" rx="32" ry="37" fill="${skinColor}"/>`;
  return `${legs.join('')}
    ${drawLimb('0,170 0,220', 28, skinColor)}
    <path d="M${-shoulder} 226Q0 200 ${shoulder} 226L${waist} 345H${-waist}Z" fill="${skinColor}"/>
    <path d="M${-waist} 340H${waist}Q${hip + 6} 400 ${hip * 0.9} 455H${-hip * 0.9}Q${-hip - 6} 400 ${-waist} 340Z" fill="${LEGGINGS_COLOR}"/>
    <path d="M${-shoulder + 14} 218Q0 ${pose === 'front' ? 268 : 226} ${shoulder - 14} 218Q${shoulder + 4} 280 ${waist + 2} 316H${-waist - 2}Q${-shoulder - 4} 280 ${-shoulder + 14} 218Z" fill="${topColor}"/>
    ${arms.join('')}
    <circle cx="${isSide ? -34 : 0}" cy="100" r="20" fill="${HAIR_COLOR}"/>
    <circle cy="142" r="41" fill="${HAIR_COLOR}"/>${face}`;
}

/** An illustrated progress photo, as a JPEG. */
export function drawPhoto(pose: Pose, figure: Figure): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="800">
    <rect width="600" height="800" fill="#8E9BAE"/>
    <rect x="40" y="90" width="110" height="240" rx="6" fill="#A9B5C5"/>
    <rect y="660" width="600" height="140" fill="#6B5B52"/>
    <ellipse cx="300" cy="724" rx="110" ry="14" fill="#574941"/>
    <g transform="translate(300 0)">${drawBody(pose, figure)}</g>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
