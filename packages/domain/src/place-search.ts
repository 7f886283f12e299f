import type { Place } from './contract/routes';

/** Lower case, without accents or punctuation, with a space before each word. */
function normalizeText(text: string): string {
  const words = text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
    .split(/[\s.,;:/()&#–—-]+/);
  return words
    .filter(Boolean)
    .map((word) => ` ${word}`)
    .join('');
}

/**
 * Indexes `places` for autocomplete. Every typed word must occur in the address, in any order.
 * Addresses that start with the text rank first, then those whose words start with the typed words.
 */
export function createPlaceSearch(places: Place[]): (text: string, limit: number) => Place[] {
  const entries = places.map((place) => ({ place, address: normalizeText(place.address) }));

  return (text, limit) => {
    const phrase = normalizeText(text);
    const words = phrase.split(' ').filter(Boolean);
    if (words.length === 0) return [];

    function getRank(address: string): number {
      if (address.startsWith(phrase)) return 0;
      return words.every((word) => address.includes(` ${word}`)) ? 1 : 2;
    }

    return entries
      .filter(({ address }) => words.every((word) => address.includes(word)))
      .map(({ place, address }) => ({ place, rank: getRank(address) }))
      .sort((first, second) => first.rank - second.rank)
      .slice(0, limit)
      .map(({ place }) => place);
  };
}
