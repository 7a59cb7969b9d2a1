import type { InfiniteData } from '@tanstack/react-query';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

interface PagingOptions<Item> {
  initialPageParam: string | null;
  getNextPageParam: (page: Page<Item>) => string | null;
  select: (data: InfiniteData<Page<Item>>) => Item[];
}

function joinPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** Returns the options that make an infinite query follow `nextCursor` and yield one array. */
export function getPagingOptions<Item>(): PagingOptions<Item> {
  return { initialPageParam: null, getNextPageParam: (page) => page.nextCursor, select: joinPages };
}
