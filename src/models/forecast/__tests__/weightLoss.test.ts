import { buildWeighIn } from '../../../../test/weighIns';
import { findWeightLoss, isWeightLossDismissed } from '../weightLoss';

describe('findWeightLoss', () => {
  it('finds a loss of exactly 5% in three days', () => {
    expect(findWeightLoss([buildWeighIn(-72, 200), buildWeighIn(0, 190)])?.percent).toBe(5);
  });

  it('measures from the highest weight of the three days', () => {
    const weighIns = [buildWeighIn(-72, 195), buildWeighIn(-48, 205), buildWeighIn(0, 190)];
    expect(findWeightLoss(weighIns)?.peak.weightG).toBe(205);
  });

  it('counts a weigh-in from earlier in the day three days before', () => {
    expect(findWeightLoss([buildWeighIn(-74, 200), buildWeighIn(0, 190)])).not.toBeNull();
  });

  it.each([
    ['no weigh-ins', []],
    ['a loss under 5%', [buildWeighIn(-24, 200), buildWeighIn(0, 190.1)]],
    ['a loss over four days', [buildWeighIn(-96, 200), buildWeighIn(0, 180)]],
    ['a recovered weight', [buildWeighIn(-48, 200), buildWeighIn(-24, 180), buildWeighIn(0, 198)]],
    [
      'the digestion of a full crop',
      [buildWeighIn(-24, 200, 30), buildWeighIn(-23, 229), buildWeighIn(0, 200)],
    ],
    [
      'the digestion of a full crop that was weighed twice',
      [buildWeighIn(-24, 200, 30), buildWeighIn(-23, 229), buildWeighIn(-22, 227), buildWeighIn(0, 200)],
    ],
  ])('returns null for %s', (_, weighIns) => {
    expect(findWeightLoss(weighIns)).toBeNull();
  });
});

describe('isWeightLossDismissed', () => {
  const dismissedWeight = buildWeighIn(0, 188);

  it.each([
    ['the same loss a day later', buildWeighIn(-24, 200), buildWeighIn(24, 188), true],
    ['a further loss', buildWeighIn(-24, 200), buildWeighIn(24, 187), false],
    ['a loss from a later peak', buildWeighIn(240, 210), buildWeighIn(264, 195), false],
  ])('handles %s', (_, peak, latest, expected) => {
    expect(isWeightLossDismissed({ peak, latest, percent: 6 }, dismissedWeight)).toBe(expected);
  });
});
