export interface Point {
  x: number;
  y: number;
}

export function calculateMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** The least-squares line through `points`, which must have at least 2 distinct `x`. */
export function fitLine(points: Point[]) {
  let sumX = 0;
  let sumY = 0;
  for (const { x, y } of points) {
    sumX += x;
    sumY += y;
  }
  const meanX = sumX / points.length;
  const meanY = sumY / points.length;
  let sumOfProducts = 0;
  let sumOfSquares = 0;
  for (const { x, y } of points) {
    sumOfProducts += (x - meanX) * (y - meanY);
    sumOfSquares += (x - meanX) ** 2;
  }
  const slope = sumOfProducts / sumOfSquares;
  const calculateResidual = ({ x, y }: Point) => y - meanY - slope * (x - meanX);
  return { slope, meanY, calculateResidual };
}

/** Subtracts `values[index]` from the `y` of `points[index]`. */
export function subtractValues(points: Point[], values: number[]): Point[] {
  return points.map(({ x, y }, index) => ({ x, y: y - (values[index] ?? 0) }));
}
