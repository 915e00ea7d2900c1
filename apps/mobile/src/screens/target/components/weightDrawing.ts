import {daysBetween, type TrendPoint} from '@wellness/core';

const MARGIN = 7;
// A narrower scale would make a few hundred grams look like a cliff.
const LEAST_SPAN_KG = 3;
const MOST_LARGE_DOTS = 30;

interface Frame {
  width: number;
  height: number;
  mirrored: boolean;
}

interface Spot {
  x: number;
  y: number;
}

const at = (x: number, y: number) => `${x.toFixed(1)} ${y.toFixed(1)}`;

/** A curve through the spots, leaving each in the direction that its neighbours give. */
function curveThrough(spots: Spot[]): string {
  const slopes = spots.map((spot, index) => {
    const [a, b] = [spots[index - 1] ?? spot, spots[index + 1] ?? spot];
    return (b.y - a.y) / (b.x - a.x);
  });
  const parts = spots.map((to, index) => {
    const from = spots[index - 1];
    if (!from) return `M${at(to.x, to.y)}`;
    const third = (to.x - from.x) / 3;
    // Across a long gap a steep slope would swing the curve past both ends.
    const within = (y: number) =>
      Math.min(Math.max(from.y, to.y), Math.max(Math.min(from.y, to.y), y));
    const leaving = at(
      from.x + third,
      within(from.y + third * slopes[index - 1]!),
    );
    const arriving = at(to.x - third, within(to.y - third * slopes[index]!));
    return `C${leaving} ${arriving} ${at(to.x, to.y)}`;
  });
  return parts.join('');
}

/** The chart's shapes. All the dots are one path, which stays quick with years of them. */
export function drawWeights(
  points: TrendPoint[],
  goalKg: number | null,
  {width, height, mirrored}: Frame,
) {
  const weights = points.flatMap(({weightKg, trendKg}) => [weightKg, trendKg]);
  const [lightest, heaviest] = [Math.min(...weights), Math.max(...weights)];
  // A distant goal is drawn nearer than it is, so that it does not flatten the line.
  const room = Math.max(LEAST_SPAN_KG / 2, (heaviest - lightest) / 1.5);
  const goalAt =
    goalKg && Math.min(heaviest + room, Math.max(lightest - room, goalKg));
  const low = Math.min(lightest, goalAt ?? lightest);
  const high = Math.max(heaviest, goalAt ?? heaviest);
  const perKg = (height - 2 * MARGIN) / Math.max(LEAST_SPAN_KG, high - low);
  const yOf = (kg: number) => height / 2 - (kg - (low + high) / 2) * perKg;

  const from = points[0]!.date;
  const perDay = (width - 2 * MARGIN) / daysBetween(from, points.at(-1)!.date);
  const trend = points.map(({date, trendKg}) => {
    const along = MARGIN + daysBetween(from, date) * perDay;
    return {x: mirrored ? width - along : along, y: yOf(trendKg)};
  });
  const r = points.length > MOST_LARGE_DOTS ? 2 : 4;
  const dots = points.map(
    ({weightKg}, index) =>
      `M${at(trend[index]!.x - r, yOf(weightKg))}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`,
  );
  return {
    line: curveThrough(trend),
    dots: dots.join(''),
    end: trend.at(-1)!,
    goalY: goalAt && yOf(goalAt),
  };
}
