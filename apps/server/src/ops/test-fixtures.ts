import { randomUUID } from 'node:crypto';
import { createRouteRequest } from '@shuttle/domain/contract/requests';
import type { ApiClient } from '@shuttle/domain/api-client';
import type { LatLng } from '@shuttle/domain/geo';
import { expect } from 'vitest';

export const MONDAY_TO_WEDNESDAY = { weekdays: [1, 2, 3], end_date: '2027-03-03' };
export const TUESDAY = '2027-03-02';

/** Requires an error from app.refuse that has a hint, and not a raw constraint error. */
export async function expectRefusal(edit: Promise<unknown>, message: string, hint = '') {
  await expect(edit).rejects.toMatchObject({
    code: 'SH001',
    message: expect.stringContaining(message),
    hint: expect.stringContaining(hint),
  });
}

/** The UPDATE that a table editor sends: `changes`, and every other column with its old value. */
export function buildRowUpdate(table: string, row: object, changes: object = {}) {
  const columns = Object.keys(row).join(', ');
  const text = `
    update ${table} set (${columns}) = (select ${columns} from jsonb_populate_record(${table}, $1))
    where id::text = $1::jsonb ->> 'id'`;
  return [text, [{ ...row, ...changes }]] satisfies [string, unknown[]];
}

export function requestRoute({ call }: { call: ApiClient }, origin: LatLng, destination: LatLng) {
  return call(createRouteRequest, {
    body: {
      id: randomUUID(),
      origin_lat: origin.lat,
      origin_lng: origin.lng,
      origin_label: 'Rua das Flores 12',
      dest_lat: destination.lat,
      dest_lng: destination.lng,
      dest_label: 'Office',
      arrive_by: '08:45',
      weekdays: [1, 3],
      note: 'I use a wheelchair.',
    },
  });
}
