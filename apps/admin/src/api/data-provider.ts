import type { Page } from '@veteran-fitness/core/schemas/common';
import {
  HttpError,
  type DataProvider,
  type GetListParams,
  type GetListResult,
  type RaRecord,
} from 'react-admin';
import { api } from './client';
import { loadLibrary } from './library';
import { listShelf, type Shelf } from './library-lists';

const isShelf = (resource: string): resource is Shelf => resource === 'exercises' || resource === 'routines';

// react-admin asks for numbered pages in turn, and the server pages by cursor.
const cursors = new Map<string, string | null>();

async function listByCursor(resource: string, { filter, pagination }: GetListParams): Promise<GetListResult> {
  const { page = 1, perPage: limit } = pagination ?? {};
  const keyOf = (number: number): string => JSON.stringify([resource, filter, limit, number]);
  const params = { ...filter, limit, cursor: cursors.get(keyOf(page)) };
  const { items, next_cursor } = (await api.get<Page<RaRecord>>(`/staff/${resource}`, { params })).data;
  cursors.set(keyOf(page + 1), next_cursor);
  return { data: items, pageInfo: { hasNextPage: next_cursor !== null, hasPreviousPage: false } };
}

async function findOnShelf<Found>(resource: string, ids: unknown[]): Promise<Found[]> {
  const shelf: Map<unknown, unknown> = (await loadLibrary())[resource as Shelf];
  return ids.flatMap((id) => shelf.get(id) ?? []) as Found[];
}

/** Leaves out what this curator didn't touch, which another may have changed meanwhile. */
function changedFields(data: object, before: Record<string, unknown> = {}): object {
  return Object.fromEntries(
    Object.entries(data).filter(([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name])),
  );
}

const unused = (): Promise<never> =>
  Promise.reject(new Error('The staff area has no screen that needs this.'));

export const dataProvider: DataProvider = {
  getList: async (resource, params) =>
    isShelf(resource) ? listShelf(await loadLibrary(), resource, params) : listByCursor(resource, params),
  getMany: async (resource, { ids }) => ({ data: await findOnShelf(resource, ids) }),
  async getOne(resource, { id }) {
    const [data] = await findOnShelf<never>(resource, [id]);
    if (!data) throw new HttpError('That is no longer in the library.', 404);
    return { data };
  },
  create: (resource, { data }) => api.post(`/staff/${resource}`, data),
  update: (resource, { id, data, previousData }) =>
    api.patch(`/staff/${resource}/${id}`, changedFields(data, previousData)),
  async delete(resource, { id, previousData }) {
    await api.delete(`/staff/${resource}/${id}`);
    return { data: previousData! };
  },
  updateMany: unused,
  deleteMany: unused,
  getManyReference: unused,
};
