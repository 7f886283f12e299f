import { randomUUID } from 'node:crypto';
import type { Role } from '@shuttle/domain/contract/accounts';
import { listNotices } from '@shuttle/domain/contract/notices';
import { createSession } from '@shuttle/server/accounts/sessions';
import { createTokenCodec } from '@shuttle/server/accounts/tokens';
import { sql } from '@shuttle/server/database/database';
import type { LocalServer } from '../stand-ins/local-server';
import { issueTestCard, type CardBehavior } from '../stand-ins/test-cards';
import { createHttpClient } from './http-client';

type Server = Pick<LocalServer, 'db' | 'url' | 'settings'>;
type Identity = { name?: string; email?: string };

/** Opens a session without the email round trip. */
export async function signInDirectly({ db, url, settings }: Server, userId: string) {
  const token = createTokenCodec(settings.SESSION_SECRET).sign(await createSession(db, userId));
  return { id: userId, token, call: createHttpClient(url, { token }) };
}

async function createPerson(
  server: Server,
  role: Role,
  name: string,
  email = `${randomUUID()}@example.com`,
) {
  const { id } = await server.db.queryOne<{ id: string }>(sql`
    insert into profile (role, name, email) values (${role}, ${name}, ${email}) returning id`);
  return { ...(await signInDirectly(server, id)), name, email };
}
export type Person = Awaited<ReturnType<typeof createPerson>>;
export type Caller = Pick<Person, 'call'>;

export async function createRider(
  server: Server,
  { name = 'Ana Souza', email, card = 'approve' }: Identity & { card?: CardBehavior | null } = {},
): Promise<Person> {
  const rider = await createPerson(server, 'rider', name, email);
  if (card) {
    const { token, brand, last4 } = issueTestCard(card);
    await server.db.query(sql`
      insert into payment_method (user_id, provider_token, brand, last4)
      values (${rider.id}, ${token}, ${brand}, ${last4})`);
  }
  return rider;
}

export function createRiders(server: Server, count: number): Promise<Person[]> {
  return Promise.all(
    Array.from({ length: count }, (_, index) =>
      createRider(server, { name: `Rider ${index + 1}` }),
    ),
  );
}

export function createDriver(server: Server, { name = 'Davi Rocha', email }: Identity = {}) {
  return createPerson(server, 'driver', name, email);
}

/** Latest first. */
export async function getNotices(person: Caller, kind?: string) {
  const { items } = await person.call(listNotices, { query: {} });
  return items.filter((notice) => kind === undefined || notice.kind === kind);
}
