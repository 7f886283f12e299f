import { PAGE_SIZE, type Page } from '@shuttle/domain/contract/fields';

/** One row more than a page, which tells whether another page follows. */
export const PAGE_QUERY_LIMIT = PAGE_SIZE + 1;

export function toPage<Item extends { id: string }>(rows: Item[]): Page<Item> {
  const items = rows.slice(0, PAGE_SIZE);
  return { items, next: rows.length > PAGE_SIZE ? (items.at(-1)?.id ?? null) : null };
}
