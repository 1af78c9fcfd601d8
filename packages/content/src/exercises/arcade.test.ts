import { expect, it } from 'vitest';
import { createWordChoice, selectGameItems } from './arcade';

it('never offers two list entries with one meaning', () => {
  const items = [
    { es: 'el coche', meaning: 'the car' },
    { es: 'el carro', meaning: 'car' },
    { es: 'el pan', meaning: 'bread' },
  ];

  expect(createWordChoice(items[0], items, 'chooseSpanish', () => 0).options.toSorted()).toEqual([
    'el coche',
    'el pan',
  ]);
});

it("leaves a learner's vulgar card out of a game", () => {
  const items = 'pan sal sol mar luz voz paz red mierda'.split(' ').map((es) => ({ es, meaning: es }));

  expect(selectGameItems('match', items)).toEqual(items.slice(0, -1));
});
