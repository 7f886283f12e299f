import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createPlaceSearch } from './place-search';

const ADDRESSES = [
  'Sparkle Mall',
  'Tech Park',
  'Park Gate',
  'Praça São João, 120',
  'St. Mary’s (North)',
  '東京駅',
];
const searchPlaces = createPlaceSearch(
  ADDRESSES.map((address) => ({ address, lat: 0, lng: 0, is_stop: false })),
);

function findAddresses(text, limit = 10) {
  return searchPlaces(text, limit).map((place) => place.address);
}

test('finds an address from any of its words, in any order, case and accents', () => {
  const spellings = [
    ['Praça', 'praca', 'PRAÇA'],
    ['São', 'SAO', 'sa\u0303o'],
    ['João', 'joao', 'JÓA'],
    ['120'],
  ];
  const typedWords = fc
    .shuffledSubarray(spellings, { minLength: 1 })
    .chain((words) => fc.tuple(...words.map((variants) => fc.constantFrom(...variants))));

  fc.assert(
    fc.property(typedWords, fc.constantFrom(' ', '  ', ', ', '-'), (words, separator) => {
      expect(findAddresses(words.join(separator))).toEqual(['Praça São João, 120']);
    }),
  );
});

test('ranks the start of an address, then the start of a word, then the inside of one', () => {
  expect(findAddresses('park')).toEqual(['Park Gate', 'Tech Park', 'Sparkle Mall']);
});

test('applies the limit after ranking', () => {
  expect(findAddresses('park', 1)).toEqual(['Park Gate']);
});

test('requires every typed word', () => {
  expect(findAddresses('tech gate')).toEqual([]);
});

test.for(["st mary's north", 'St Marys'])('ignores punctuation when matching %s', (text) => {
  expect(findAddresses(text)).toEqual(['St. Mary’s (North)']);
});

test('matches inside a script that has no spaces', () => {
  expect(findAddresses('京駅')).toEqual(['東京駅']);
});

test.for(['', '  ', ', -'])('suggests nothing for "%s"', (text) => {
  expect(findAddresses(text)).toEqual([]);
});
