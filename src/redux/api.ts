import type { Call, CallInput } from '@guard/core/api/call';
import { PAGE_MAX_ITEMS, type Page } from '@guard/core/schemas/fields';
import {
  createApi,
  fakeBaseQuery,
  type EndpointBuilder,
} from '@reduxjs/toolkit/query/react';
import { ApiError, type ApiFailure } from '../services/api/ApiError';
import { callApi } from '../services/api/callApi';
import { callOnce } from '../services/api/callOnce';
import type { Reply } from '../services/api/send';

const TAGS = [
  'Agency',
  'Audit',
  'Checks',
  'Flags',
  'Holidays',
  'Live',
  'Members',
  'MyPosts',
  'Periods',
  'Posts',
  'Review',
  'Shifts',
  'Timesheets',
  'WageAreas',
] as const;
export type Tag = (typeof TAGS)[number];

const baseQuery = fakeBaseQuery<ApiFailure>();

/** The cache of server data. Each area adds its calls in `endpoints/`. */
export const api = createApi({
  baseQuery,
  tagTypes: TAGS,
  endpoints: () => ({}),
  // Other people change the same records.
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
});

type Builder = EndpointBuilder<typeof baseQuery, Tag, 'api'>;
type Arg<C extends Call> = keyof CallInput<C> extends never
  ? void
  : CallInput<C>;
type ItemOf<C extends Call> = Reply<C> extends Page<infer Item> ? Item : never;

/** Turns API calls into what a `queryFn` returns. */
export async function toQueryResult<Data>(
  work: Promise<Data>,
): Promise<{ data: Data } | { error: ApiFailure }> {
  try {
    const data = await work;
    // The store would otherwise walk the whole reply, to freeze each part.
    Object.freeze(data);
    return { data };
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    const { status, code, message, field } = error;
    return { error: { status, code, message, field } };
  }
}

const request = <C extends Call>(call: C, arg: Arg<C>) =>
  callApi(call, (arg ?? {}) as CallInput<C>);

function requestPage<C extends Call>(
  call: C,
  arg: Arg<C>,
  paging: { cursor?: string; limit?: number },
) {
  const input = (arg ?? {}) as { query?: object };
  const paged = { ...input, query: { ...input.query, ...paging } };
  return callApi(call, paged as CallInput<C>) as Promise<Page<ItemOf<C>>>;
}

async function requestAllPages<C extends Call>(call: C, arg: Arg<C>) {
  const items: ItemOf<C>[] = [];
  let cursor: string | undefined;
  do {
    const page = await requestPage(call, arg, {
      cursor,
      limit: PAGE_MAX_ITEMS,
    });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

export const query = <C extends Call>(
  build: Builder,
  call: C,
  providesTags: Tag[] = [],
) =>
  build.query<Reply<C>, Arg<C>>({
    queryFn: arg => toQueryResult(request(call, arg)),
    providesTags,
  });

/** A list that loads as it is scrolled; see `usePagedItems`. */
export const pagedQuery = <C extends Call>(
  build: Builder,
  call: C,
  providesTags: Tag[] = [],
) =>
  build.infiniteQuery<Page<ItemOf<C>>, Arg<C>, string>({
    infiniteQueryOptions: {
      initialPageParam: '',
      getNextPageParam: page => page.nextCursor,
    },
    queryFn: ({ queryArg, pageParam }) =>
      toQueryResult(
        requestPage(call, queryArg, { cursor: pageParam || undefined }),
      ),
    providesTags,
  });

/** A whole list as one array. */
export const allPagesQuery = <C extends Call>(
  build: Builder,
  call: C,
  providesTags: Tag[] = [],
) =>
  build.query<ItemOf<C>[], Arg<C>>({
    queryFn: arg => toQueryResult(requestAllPages(call, arg)),
    providesTags,
  });

/** The start of a list, to show while `allPagesQuery` fetches the whole. */
export const firstPageQuery = <C extends Call>(build: Builder, call: C) =>
  build.query<ItemOf<C>[], Arg<C>>({
    queryFn: arg =>
      toQueryResult<ItemOf<C>[]>(
        requestPage(call, arg, {}).then(page => page.items),
      ),
    keepUnusedDataFor: 0,
  });

export const mutation = <C extends Call>(
  build: Builder,
  call: C,
  invalidatesTags: Tag[] = [],
  options?: { timeoutMs: number },
) =>
  build.mutation<Reply<C>, Arg<C>>({
    queryFn: arg =>
      toQueryResult(callOnce(call, (arg ?? {}) as CallInput<C>, options)),
    invalidatesTags,
  });
