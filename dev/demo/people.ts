import { saveCard } from '@shuttle/domain/contract/payments';
import { sql, type Queryable } from '@shuttle/server/database/database';
import { issueTestCard } from '../stand-ins/test-cards';
import type { DemoTransaction } from './demo-transaction';

export type Identity = { name: string; email: string };

/** `homeStopIndex` counts along the morning route. Everyone works at its last stop. */
export type Commuter = Identity & { homeStopIndex: number };

export const DEMO_RIDER: Commuter = {
  name: 'Ana Souza',
  email: 'rider@example.com',
  homeStopIndex: 2,
};
export const DEMO_DRIVER: Identity = { name: 'Davi Rocha', email: 'driver@example.com' };

/** Drives one run after another for the demo rider. */
export const LIVE_VAN_DRIVER: Identity = { name: 'Nara Vargas', email: 'nara.vargas@example.com' };

const FIRST_NAMES = 'Bruno Camila Diego Elisa Felipe Helena Igor Larissa Mateus Paula Rafael';
const LAST_NAMES = 'Almeida Cardoso Machado Pereira Schmidt Teixeira Zanella';

/** The lists' lengths are coprime, so the first 77 indexes give different people. */
function getPassenger(index: number): Commuter {
  const names = [FIRST_NAMES, LAST_NAMES]
    .map((list) => list.split(' '))
    .map((list) => list[index % list.length]);
  return {
    name: names.join(' '),
    email: `${names.join('.').toLowerCase()}@example.com`,
    homeStopIndex: index % 4,
  };
}

/** The other riders, who fill seats. */
export const PASSENGERS = Array.from({ length: 42 }, (_, index) => getPassenger(index));

/** Returns the rider's id. An existing account keeps its name, role and card. */
export async function createRider({ db, createClient }: DemoTransaction, rider: Identity) {
  const { id, has_card } = await db.queryOne<{ id: string; has_card: boolean }>(sql`
    insert into profile (name, email) values (${rider.name}, ${rider.email})
    on conflict (email) do update set name = coalesce(profile.name, excluded.name)
    returning id, exists (select from payment_method where user_id = profile.id) as has_card`);
  if (!has_card) await createClient(id)(saveCard, { body: issueTestCard() });
  return id;
}

export async function appointDriver(db: Queryable, { email, name }: Identity): Promise<string> {
  const { id } = await db.queryOne<{ id: string }>(sql`
    select ops.appoint_driver(${email}, coalesce((select name from profile where email = ${email}), ${name})) as id`);
  return id;
}

/** Undefined if the account was deleted or is no longer a driver's. */
export async function findDriverId(db: Queryable, { email }: Identity) {
  const [driver] = await db.query<{ id: string }>(sql`
    select id from profile where email = ${email} and role = 'driver'`);
  return driver?.id;
}

/** Undefined if the account was deleted or may not book. */
export async function findEligibleRiderId(db: Queryable, { email }: Identity) {
  const [rider] = await db.query<{ id: string }>(sql`
    select id from profile where email = ${email} and role = 'rider' and app.get_booking_block(id) is null`);
  return rider?.id;
}
