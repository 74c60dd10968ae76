import type { Paged } from "@lullakin/contract";
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import type { ReadKey } from "../offline/readCache";

export type Read<Data> = UseQueryResult<Data>;
export type PagedRead<Item> = UseInfiniteQueryResult<Item[]>;

export interface Page<Item> extends Paged {
  items: Item[];
}

export function useRead<Data>(queryKey: ReadKey, queryFn: () => Promise<Data>): Read<Data> {
  return useQuery({ queryKey, queryFn });
}

function allItems<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap(({ items }) => items);
}

export function usePagedRead<Item>(
  queryKey: ReadKey,
  getPage: (cursor: string | null) => Promise<Page<Item>>,
): PagedRead<Item> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => getPage(pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: allItems<Item>,
  });
}
