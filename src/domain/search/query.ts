import { z } from 'zod';
import { PERIODS } from '../dates/periods';
import type { Tag } from '../photos/photo';

export const SORT_ORDERS = ['date_desc', 'date_asc', 'name', 'tag'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

export const MAX_QUERY_LENGTH = 200;

export const LACKS = ['untagged', 'unnamed', 'notUploaded'] as const;
export type Lack = (typeof LACKS)[number];

/** An exact condition, shown as a chip. Saved searches store these as JSON. */
export const filterSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('tag'),
    tag: z.object({ id: z.string(), label: z.string() }),
    without: z.boolean(),
  }),
  z.object({ kind: z.literal('lack'), lack: z.enum(LACKS) }),
  z.object({ kind: z.literal('days'), from: z.number(), to: z.number() }),
  // The same days in every year, each written mmdd. The range may wrap around the new year.
  z.object({ kind: z.literal('yearly'), from: z.number(), to: z.number() }),
  z.object({ kind: z.literal('period'), period: z.enum(PERIODS) }),
]);

export type Filter = z.infer<typeof filterSchema>;
export type DateFilter = Extract<Filter, { kind: 'days' | 'yearly' | 'period' }>;

export interface Query {
  text: string;
  filters: Filter[];
}

export const EVERYTHING: Query = { text: '', filters: [] };

export const taggedWith = (tag: Tag): Query => ({
  text: '',
  filters: [{ kind: 'tag', tag, without: false }],
});

/** Equal for filters that mean the same. */
export const filterId = (filter: Filter) =>
  filter.kind === 'tag' ? `${filter.tag.id} ${filter.without}` : Object.values(filter).join(' ');
