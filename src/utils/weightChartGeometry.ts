import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import { isSameDay } from 'date-fns/isSameDay';

import { type BandStatus, getBand, getBandDeviation } from '../models/band';
import type { WeightTargets } from '../models/bird';
import { GRAMS_PER_UNIT } from '../models/units';
import { getWeightExtent, type WeightPoint } from '../models/weightHistory';

import type { Formatter } from './formatter';

type AxisFormatter = Pick<Formatter, 'scalarWeightUnit' | 'formatWeightTick' | 'formatDay' | 'formatTime'>;

export interface WeightChartOptions {
  /** Oldest first, and not empty. */
  points: readonly WeightPoint[];
  targets: WeightTargets;
  width: number;
  height: number;
  /** The size of the axis labels, which determines the margins. */
  fontSize: number;
  formatter: AxisFormatter;
}

export interface ChartPoint extends WeightPoint {
  x: number;
  y: number;
  /** Null without a band. */
  status: BandStatus | null;
}

/** `x` and `y` are those of an SVG text element: `y` is the baseline. */
export interface AxisLabel {
  text: string;
  x: number;
  y: number;
  anchor: 'start' | 'middle' | 'end';
}

/** Coordinates have their origin at the top left, as in SVG. */
export interface WeightChartGeometry {
  plot: { left: number; right: number; top: number; bottom: number };
  /** Null unless both targets are set. */
  bandRect: { x: number; y: number; width: number; height: number } | null;
  gridLines: { y: number; isTarget: boolean }[];
  labels: AxisLabel[];
  linePath: string;
  points: ChartPoint[];
  /** The points to draw as dots: all of them, or only the last where they would merge. */
  markers: ChartPoint[];
}

/** Keeps a marker at the edge of the plot inside the drawing. */
const EDGE_MARGIN = 8;
const MIN_MARKER_SPACING = 5;
const MIN_WEIGHT_SPAN_G = 4;
const MIN_WEIGHT_SPAN_FRACTION = 0.02;
const WEIGHT_PADDING_FRACTION = 0.1;
const WEIGHT_TICK_COUNT = 4;
/** Text dimensions, as multiples of the font size. */
const CHARACTER_WIDTH = 0.6;
const LINE_HEIGHT = 1.2;
const BASELINE_OFFSET = 0.35;

function estimateTextWidth(text: string, fontSize: number): number {
  return text.length * CHARACTER_WIDTH * fontSize;
}

/** Fits the weights and the targets, not zero. A minimum span keeps scale noise from filling the chart. */
function getWeightDomain(points: readonly WeightPoint[], targetsG: number[]): [number, number] {
  const { lowestG, highestG } = getWeightExtent([...points, ...targetsG.map((weightG) => ({ weightG }))]);
  const spanG = Math.max(highestG - lowestG, MIN_WEIGHT_SPAN_G, highestG * MIN_WEIGHT_SPAN_FRACTION);
  const middleG = (lowestG + highestG) / 2;
  const radiusG = spanG * (0.5 + WEIGHT_PADDING_FRACTION);
  return [Math.max(0, middleG - radiusG), middleG + radiusG];
}

/** Ticks are the targets, then round numbers of the display unit wherever their labels have room. */
function buildWeightAxis(options: WeightChartOptions, top: number, bottom: number) {
  const { points, targets, fontSize, formatter } = options;
  const targetsG = [targets.targetMinG, targets.targetMaxG].filter((targetG) => targetG !== null);
  const domainG = getWeightDomain(points, targetsG);
  const getY = scaleLinear(domainG, [bottom, top]);
  const gramsPerUnit = GRAMS_PER_UNIT[formatter.scalarWeightUnit];
  const roundWeightsG = scaleLinear()
    .domain(domainG.map((boundG) => boundG / gramsPerUnit))
    .ticks(WEIGHT_TICK_COUNT)
    .map((value) => value * gramsPerUnit);

  const ticks: { y: number; text: string; isTarget: boolean }[] = [];
  for (const [index, weightG] of [...targetsG, ...roundWeightsG].entries()) {
    const isTarget = index < targetsG.length;
    const tick = { y: getY(weightG), text: formatter.formatWeightTick(weightG), isTarget };
    const minGap = fontSize * LINE_HEIGHT * (isTarget ? 1 : 1.5);
    if (ticks.every(({ y, text }) => Math.abs(y - tick.y) >= minGap && text !== tick.text)) ticks.push(tick);
  }
  return { getY, ticks };
}

/** Labels both ends of the time axis, and its middle if that label has room and repeats neither. */
function buildTimeLabels(
  [firstAt, lastAt]: [number, number],
  { left, right }: WeightChartGeometry['plot'],
  { height, fontSize, formatter }: WeightChartOptions,
): AxisLabel[] {
  const y = height - fontSize * BASELINE_OFFSET;
  const middleText = formatter.formatDay((firstAt + lastAt) / 2);
  const middle: AxisLabel = { text: middleText, x: (left + right) / 2, y, anchor: 'middle' };
  if (firstAt === lastAt) return [middle];

  const isOneDay = isSameDay(firstAt, lastAt);
  const formatEnd = isOneDay ? formatter.formatTime : formatter.formatDay;
  const ends: AxisLabel[] = [
    { text: formatEnd(firstAt), x: left, y, anchor: 'start' },
    { text: formatEnd(lastAt), x: right, y, anchor: 'end' },
  ];
  const maxEndWidth = (right - left - estimateTextWidth(middleText, fontSize)) / 2 - fontSize / 2;
  const hasMiddle = ends.every(
    ({ text }) => text !== middleText && estimateTextWidth(text, fontSize) <= maxEndWidth,
  );
  return hasMiddle ? [...ends, middle] : ends;
}

/** Lays out a weight chart whose x axis is real time. */
export function buildWeightChartGeometry(options: WeightChartOptions): WeightChartGeometry {
  const { width, height, fontSize } = options;
  const [firstPoint, lastPoint] = [options.points[0], options.points.at(-1)];
  if (!firstPoint || !lastPoint) throw new RangeError('points must not be empty');

  const top = EDGE_MARGIN;
  const bottom = height - fontSize * LINE_HEIGHT - EDGE_MARGIN;
  const { getY, ticks } = buildWeightAxis(options, top, bottom);
  const labelWidth = Math.max(...ticks.map(({ text }) => estimateTextWidth(text, fontSize)));
  const plot = { left: labelWidth + EDGE_MARGIN * 1.5, right: width - EDGE_MARGIN, top, bottom };
  const plotWidth = plot.right - plot.left;

  const timeDomain: [number, number] = [firstPoint.loggedAt, lastPoint.loggedAt];
  // A domain of one instant maps to the middle of the range.
  const getX = scaleLinear(timeDomain, [plot.left, plot.right]);
  const band = getBand(options.targets);
  const points = options.points.map(({ loggedAt, weightG }) => ({
    loggedAt,
    weightG,
    x: getX(loggedAt),
    y: getY(weightG),
    status: band && getBandDeviation(weightG, band).status,
  }));
  const weightLabels = ticks.map(({ text, y }): AxisLabel => ({
    text,
    x: labelWidth + EDGE_MARGIN / 2,
    y: y + fontSize * BASELINE_OFFSET,
    anchor: 'end',
  }));

  return {
    plot,
    bandRect: band && {
      x: plot.left,
      y: getY(band.maxG),
      width: plotWidth,
      height: getY(band.minG) - getY(band.maxG),
    },
    gridLines: ticks.map(({ y, isTarget }) => ({ y, isTarget })),
    labels: [...weightLabels, ...buildTimeLabels(timeDomain, plot, options)],
    linePath: line()(points.map(({ x, y }) => [x, y])) ?? '',
    points,
    markers: points.length * MIN_MARKER_SPACING <= plotWidth ? points : points.slice(-1),
  };
}

/** Returns the point whose x is nearest to `x`; of two equally near, the later. */
export function findNearestPoint(points: readonly ChartPoint[], x: number): ChartPoint {
  return points.reduce((nearest, point) =>
    Math.abs(point.x - x) <= Math.abs(nearest.x - x) ? point : nearest,
  );
}
