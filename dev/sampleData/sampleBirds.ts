import type { Bird } from '../../src/models/bird';

export interface SampleBird extends Pick<
  Bird,
  'name' | 'species' | 'sex' | 'trainingStage' | 'status' | 'ringId'
> {
  targetMinG: number;
  targetMaxG: number;
  foodType: string;
  quarryTypes: string[];
  weighInHour: number;
  /** Added to the last weight, so that the Dashboard shows each band status. */
  lastWeightOffsetG: number;
  /** Replaces every generated note. */
  note?: string;
}

const BRACKEN: SampleBird = {
  name: 'Bracken',
  species: "Harris's Hawk",
  sex: 'Female',
  trainingStage: 'Advanced',
  status: 'Hunting',
  ringId: '4471W',
  targetMinG: 935,
  targetMaxG: 960,
  foodType: 'Quail',
  quarryTypes: ['Rabbit', 'Rabbit', 'Pheasant', 'Grey squirrel'],
  weighInHour: 14,
  lastWeightOffsetG: 0,
};

const PIP: SampleBird = {
  name: 'Pip',
  species: 'Common Kestrel',
  sex: 'Male',
  trainingStage: 'Beginner',
  status: 'Training',
  ringId: null,
  targetMinG: 190,
  targetMaxG: 205,
  foodType: 'Mouse',
  quarryTypes: ['Lure'],
  weighInHour: 7,
  lastWeightOffsetG: 14,
};

const SABLE: SampleBird = {
  name: 'Sable',
  species: 'Peregrine Falcon',
  sex: 'Male',
  trainingStage: 'Intermediate',
  status: 'Active',
  ringId: '2093V',
  targetMinG: 625,
  targetMaxG: 650,
  foodType: 'Pigeon',
  quarryTypes: ['Partridge', 'Crow'],
  weighInHour: 7,
  lastWeightOffsetG: -20,
};

export const SEASON_BIRDS = [BRACKEN, PIP, SABLE];

export const TEN_YEAR_BIRDS: SampleBird[] = [
  ...SEASON_BIRDS,
  { ...BRACKEN, name: 'Ember', species: 'Red-tailed Hawk', ringId: null, targetMinG: 1120, targetMaxG: 1160 },
  { ...SABLE, name: 'Flint', species: 'Northern Goshawk', ringId: null, targetMinG: 690, targetMaxG: 720 },
  { ...PIP, name: 'Wisp', species: 'Merlin', targetMinG: 160, targetMaxG: 172, lastWeightOffsetG: 0 },
];

/** Each text is at or near its length limit. */
export const LONG_TEXT_BIRDS: SampleBird[] = [
  {
    ...BRACKEN,
    name: 'Lady Wilhelmina of Windermere the Second',
    species: 'Gyrfalcon × Saker × Peregrine tribrid, white northern morph',
    ringId: 'IBR 4471W-2023-UK-0098812-A10X',
    trainingStage: 'Intermediate',
    targetMinG: 5835,
    targetMaxG: 6260,
    lastWeightOffsetG: 330,
    foodType: 'Day-old chicks, de-yolked, with quail and vitamin supplement',
    quarryTypes: ['Red-legged partridge flushed from the far side of the valley'],
    note: 'Slow to start, then followed on well along the top hedge and waited in the oak while the dog worked the bramble. '
      .repeat(4)
      .trim(),
  },
  PIP,
];
