export const FOOD_SUGGESTIONS = [
  'Day-old chick',
  'Quail',
  'Mouse',
  'Rat',
  'Rabbit',
  'Pigeon',
  'Beef',
  'Pheasant',
];
