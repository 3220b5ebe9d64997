import type { Band, BandDeviation } from '../models/band';
import type { DeviceLocale } from '../models/locale';
import type { Settings } from '../models/settings';
import {
  getScalarWeightUnit,
  GRAMS_PER_UNIT,
  METRES_PER_UNIT,
  roundToDecimals,
  splitPoundsAndOunces,
} from '../models/units';
import type { WeightLog } from '../models/weightLog';

/** A number and its unit, which screens set in different sizes. */
export interface QuantityPart {
  value: string;
  unit: string;
}

export type UnitSettings = Pick<Settings, 'weightUnit' | 'showGramTenths' | 'distanceUnit'>;

export function joinQuantityParts(parts: readonly QuantityPart[]): string {
  return parts.map(({ value, unit }) => `${value} ${unit}`.trim()).join(' ');
}

export function createQuantityFormatter(locale: DeviceLocale, settings: UnitSettings) {
  const { weightUnit, distanceUnit, showGramTenths } = settings;
  const scalarWeightUnit = getScalarWeightUnit(weightUnit);
  const gramsPerUnit = GRAMS_PER_UNIT[scalarWeightUnit];
  const gramDecimalCount = showGramTenths ? 1 : 0;
  const weightDecimalCount = scalarWeightUnit === 'g' ? gramDecimalCount : 2;
  const integerFormat = new Intl.NumberFormat(locale.languageTag);

  function formatDecimal(value: number, decimalCount: number): string {
    const text = roundToDecimals(value, decimalCount).toFixed(decimalCount);
    return text.replace('.', locale.decimalSeparator).replace('-', '−');
  }

  function getAmountPart(amountG: number): QuantityPart {
    return { value: formatDecimal(amountG / gramsPerUnit, weightDecimalCount), unit: scalarWeightUnit };
  }

  /** For feeds and differences, which are in ounces when weights are in lb + oz. */
  function formatAmount(amountG: number): string {
    return joinQuantityParts([getAmountPart(amountG)]);
  }

  function getWeightParts(weightG: number): QuantityPart[] {
    const { pounds, ounces } = splitPoundsAndOunces(weightG);
    if (weightUnit !== 'lboz' || pounds === 0) return [getAmountPart(weightG)];
    return [
      { value: String(pounds), unit: 'lb' },
      { value: formatDecimal(ounces, 2), unit: 'oz' },
    ];
  }

  function formatWeight(weightG: number): string {
    return joinQuantityParts(getWeightParts(weightG));
  }

  /** For axes and gauges: omits the unit, except where it separates pounds from ounces. */
  function formatWeightTick(weightG: number): string {
    return formatWeight(weightG).replace(/ (g|oz)$/, '');
  }

  function isDisplayedAsZero(amountG: number): boolean {
    return roundToDecimals(Math.abs(amountG) / gramsPerUnit, weightDecimalCount) === 0;
  }

  function formatWeightChange(changeG: number): string {
    if (isDisplayedAsZero(changeG)) return 'No change';
    return `${changeG > 0 ? '+' : '−'}${formatAmount(Math.abs(changeG))}`;
  }

  function formatBandDeviation({ status, deviationG }: BandDeviation): string {
    if (status === 'in') return 'In band';
    const suffix = status === 'over' ? 'over max' : 'under min';
    const resolutionG = gramsPerUnit / 10 ** weightDecimalCount;
    if (isDisplayedAsZero(deviationG)) return `<${formatAmount(resolutionG)} ${suffix}`;
    return `${status === 'over' ? '+' : ''}${formatAmount(deviationG)} ${suffix}`;
  }

  function getDistancePart(distanceM: number): QuantityPart {
    return { value: formatDecimal(distanceM / METRES_PER_UNIT[distanceUnit], 2), unit: distanceUnit };
  }

  return {
    weightUnit,
    scalarWeightUnit,
    distanceUnit,
    formatDecimal,
    getAmountPart,
    formatAmount,
    /** "70 g Quail", or whichever of the two is known. */
    formatFeed: ({ feedG, foodType }: Pick<WeightLog, 'feedG' | 'foodType'>) =>
      `${feedG === null ? '' : formatAmount(feedG)} ${foodType ?? ''}`.trim(),
    getWeightParts,
    formatWeight,
    formatWeightTick,
    formatWeightChange,
    formatBandDeviation,
    getDistancePart,
    formatDistance: (distanceM: number) => joinQuantityParts([getDistancePart(distanceM)]),
    formatBand: ({ minG, maxG }: Band) =>
      weightUnit === 'lboz'
        ? `${formatWeight(minG)} – ${formatWeight(maxG)}`
        : `${formatWeightTick(minG)}–${formatWeight(maxG)}`,
    formatInteger: (value: number) => integerFormat.format(value),
    formatCount: (count: number, singular: string, plural = `${singular}s`) =>
      `${integerFormat.format(count)} ${count === 1 ? singular : plural}`,
  };
}
