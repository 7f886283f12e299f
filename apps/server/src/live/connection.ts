import { ApiError } from '@shuttle/domain/contract/errors';
import {
  clientMessage,
  HEARTBEAT_INTERVAL_MS,
  SOCKET_CLOSE_CODES,
  type ClientMessage,
  type ServerMessage,
  type Topic,
} from '@shuttle/domain/contract/live';
import type { WebSocket } from 'ws';
import { authenticateSession } from '../accounts/sessions';
import { createUnauthenticatedError, type Claims } from '../accounts/tokens';
import { toApiError } from '../http/errors';
import type { Services } from '../services';
import {
  authorizeTracking,
  toTracking,
  type TrackingGrant,
  type VanState,
} from '../tracking/load-tracking';
import type { SetMap } from './set-map';

export const MAX_SOCKETS_PER_USER = 10;
/** Large, because a whole office behind one address reconnects at once after a restart. */
export const MAX_UNAUTHENTICATED_SOCKETS_PER_NETWORK = 1000;
export const MAX_MESSAGES_PER_MINUTE = 120;
const MAX_BUFFERED_BYTES = 64 * 1024;
const IDLE_TIMEOUT_MS = 9 * HEARTBEAT_INTERVAL_MS;
const AUTHENTICATION_TIMEOUT_MS = 10_000;

/** Changes that can grant or end the right to watch a van. */
const ACCESS_TOPICS: Topic[] = ['bookings', 'runs', 'tracking'];

export type ConnectionIndex = {
  byUserId: SetMap<Connection>;
  byRunId: SetMap<Connection>;
  unauthenticatedByNetwork: SetMap<Connection>;
};

function parseMessage(text: string): ClientMessage {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    throw new ApiError(400, 'invalid_input', 'message: Expected JSON.');
  }
  const result = clientMessage.safeParse(json);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new ApiError(
    400,
    'invalid_input',
    `${issue?.path.join('.') || 'message'}: ${issue?.message}`,
  );
}

/**
 * One client's socket. Its messages and events are handled strictly in order, so a position that
 * follows a revocation waits for the access check and is never sent.
 */
export class Connection {
  private readonly socket: WebSocket;
  private readonly services: Services;
  private readonly index: ConnectionIndex;
  private readonly network: string;
  private claims: Claims | null = null;
  private runId: string | null = null;
  private grant: TrackingGrant | null = null;
  private lastTask: Promise<void> = Promise.resolve();
  private deadlineMs = Date.now() + AUTHENTICATION_TIMEOUT_MS;
  private rateWindowEndMs = 0;
  private messageCount = 0;

  constructor(socket: WebSocket, services: Services, index: ConnectionIndex, network: string) {
    this.socket = socket;
    this.services = services;
    this.index = index;
    this.network = network;
  }

  enforceRateLimit(): void {
    const nowMs = Date.now();
    if (nowMs > this.rateWindowEndMs) {
      this.rateWindowEndMs = nowMs + 60_000;
      this.messageCount = 0;
    }
    this.messageCount += 1;
    if (this.messageCount > MAX_MESSAGES_PER_MINUTE) {
      this.socket.close(SOCKET_CLOSE_CODES.limitExceeded, 'Too many messages.');
    }
  }

  receiveMessage(text: string): void {
    this.enforceRateLimit();
    this.enqueue(async () => {
      await this.handleMessage(parseMessage(text));
      this.deadlineMs = Date.now() + IDLE_TIMEOUT_MS;
    });
  }

  receiveChange(topic: Topic): void {
    this.enqueue(async () => {
      if (!this.claims) return;
      if (topic === 'account') await authenticateSession(this.services.db, this.claims);
      this.send({ type: 'changed', topic });
      if (ACCESS_TOPICS.includes(topic)) await this.refreshGrant(this.claims);
    });
  }

  receivePosition(runId: string, van: VanState): void {
    this.enqueue(() => {
      if (this.grant?.run_id !== runId || this.grant.run_status !== 'in_progress') return;
      this.send({ type: 'tracking', tracking: toTracking(this.grant, van) });
    });
  }

  closeIfIdle(nowMs: number): void {
    if (nowMs > this.deadlineMs) this.socket.close(SOCKET_CLOSE_CODES.timeout, 'No heartbeat.');
  }

  /** The client reconnects and refetches, which also covers any event that it missed. */
  requestReconnect(): void {
    this.socket.close(SOCKET_CLOSE_CODES.restarting);
  }

  addToIndex(): void {
    const { unauthenticatedByNetwork } = this.index;
    if (unauthenticatedByNetwork.get(this.network).size < MAX_UNAUTHENTICATED_SOCKETS_PER_NETWORK) {
      unauthenticatedByNetwork.add(this.network, this);
    } else {
      this.socket.close(SOCKET_CLOSE_CODES.limitExceeded, 'Too many unauthenticated sockets.');
    }
  }

  removeFromIndex(): void {
    this.index.unauthenticatedByNetwork.delete(this.network, this);
    if (this.claims) this.index.byUserId.delete(this.claims.sub, this);
    if (this.runId) this.index.byRunId.delete(this.runId, this);
  }

  private enqueue(task: () => Promise<void> | void): void {
    this.lastTask = this.lastTask
      .then(() => (this.socket.readyState === this.socket.OPEN ? task() : undefined))
      .catch((error: unknown) => this.reportError(error));
  }

  private async handleMessage(message: ClientMessage): Promise<void> {
    if (!this.claims) {
      if (message.type !== 'authenticate') throw createUnauthenticatedError();
      await this.signIn(this.services.tokens.verify(message.token));
    } else if (message.type === 'watch') {
      if (this.runId) this.index.byRunId.delete(this.runId, this);
      this.runId = message.run_id?.toLowerCase() ?? null;
      if (this.runId) this.index.byRunId.add(this.runId, this);
      await this.refreshGrant(this.claims);
    } else if (message.type === 'ping') {
      this.send({ type: 'pong' });
    } else {
      throw new ApiError(400, 'invalid_input', 'type: This socket is already authenticated.');
    }
  }

  private async signIn(claims: Claims): Promise<void> {
    if (this.index.byUserId.get(claims.sub).size >= MAX_SOCKETS_PER_USER) {
      this.socket.close(SOCKET_CLOSE_CODES.limitExceeded, 'Too many sockets.');
      return;
    }
    // Indexed before the check, so that a revocation during the check is not missed.
    this.claims = claims;
    this.index.byUserId.add(claims.sub, this);
    await authenticateSession(this.services.db, claims);
    this.index.unauthenticatedByNetwork.delete(this.network, this);
    this.send({ type: 'ready' });
  }

  private async refreshGrant(claims: Claims): Promise<void> {
    this.grant = null;
    if (!this.runId) return;
    this.grant = await authorizeTracking(this.services.db, claims.sub, this.runId);
    this.send({ type: 'tracking', tracking: toTracking(this.grant, this.grant) });
  }

  private reportError(error: unknown): void {
    const { status, code, message } = toApiError(error, this.services.logger);
    this.send({ type: 'error', code, message });
    if (status === 401) this.socket.close(SOCKET_CLOSE_CODES.unauthenticated);
    if (status >= 500) this.requestReconnect();
  }

  private send(message: ServerMessage): void {
    // A client that has stopped reading would otherwise grow the send buffer without bound.
    if (this.socket.bufferedAmount > MAX_BUFFERED_BYTES) this.socket.terminate();
    else this.socket.send(JSON.stringify(message));
  }
}
