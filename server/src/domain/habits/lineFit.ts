export interface Point {
  x: number;
  y: number;
}

export function calculateMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** The least-squares line through `points`, which must have at least 2 distinct `x`. */
export function fitLine(points: Point[]) {
  const meanX = calculateMean(points.map(({ x }) => x));
  const meanY = calculateMean(points.map(({ y }) => y));
  const covariance = calculateMean(points.map(({ x, y }) => (x - meanX) * (y - meanY)));
  const slope = covariance / calculateMean(points.map(({ x }) => (x - meanX) ** 2));
  const calculateResidual = ({ x, y }: Point) => y - meanY - slope * (x - meanX);
  return { slope, calculateResidual };
}

/** Subtracts `values[index]` from the `y` of `points[index]`. */
export function subtractValues(points: Point[], values: number[]): Point[] {
  return points.map(({ x, y }, index) => ({ x, y: y - (values[index] ?? 0) }));
}
