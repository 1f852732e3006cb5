import { randomUUID } from 'node:crypto';
import type { ErrorCode } from '@reading-habit/core/errors';
import { LIVE_LIMITS, UNAUTHORIZED_CLOSE_CODE } from '@reading-habit/core/live/contract';
import { WebSocketServer, type WebSocket } from 'ws';
import type { Context } from '../context';
import type { UpgradeHandler } from '../http/app';
import { getClientAddress } from '../http/clientAddress';
import { toApiError } from '../http/errorHandler';
import { createRateLimiter } from '../http/rateLimit';
import { handleClientMessage } from './clientMessages';
import { Heartbeat } from './heartbeat';
import { LiveHub, sendMessage, type Connection } from './hub';

const GOING_AWAY_CLOSE_CODE = 1001;
const TRY_AGAIN_CLOSE_CODE = 1013;
/** How long shutdown waits for a client to answer the close frame. */
const CLOSE_TIMEOUT_MS = 1000;

/** Errors that close the socket. After any other, it stays usable. */
const CLOSE_CODE_BY_ERROR: Partial<Record<ErrorCode, number>> = {
  unauthorized: UNAUTHORIZED_CLOSE_CODE,
  rate_limited: 1008,
  internal_error: 1011,
  database_unavailable: TRY_AGAIN_CLOSE_CODE,
  storage_unavailable: TRY_AGAIN_CLOSE_CODE,
};

interface LiveServer {
  handleUpgrade: UpgradeHandler;
  close(): void;
}

/** The app then authenticates, subscribes and refetches, which covers any message that it missed. */
function requestReconnect(socket: WebSocket): void {
  socket.close(TRY_AGAIN_CLOSE_CODE, 'Live events interrupted');
}

export function createLiveServer(context: Context): LiveServer {
  const { rateLimitFactor, trustedProxyCount } = context.config;
  const connectLimiter = createRateLimiter(LIVE_LIMITS.maxConnectsPerMinute, rateLimitFactor);
  const messageLimiter = createRateLimiter(LIVE_LIMITS.maxMessagesPerMinute, rateLimitFactor);
  const server = new WebSocketServer({ noServer: true, maxPayload: LIVE_LIMITS.maxMessageBytes });
  const heartbeat = new Heartbeat(server);
  const hub = new LiveHub();

  context.liveBus.addListener((message) => {
    if (message.kind === 'event') hub.broadcastEvent(message);
    else if (message.kind === 'revocation') hub.closeRevokedConnections(message);
    else server.clients.forEach(requestReconnect);
  });

  function reportError(connection: Connection, error: unknown): void {
    const apiError = toApiError(error, context.logger);
    sendMessage(connection, { type: 'error', ...apiError.toBody() });
    const closeCode = CLOSE_CODE_BY_ERROR[apiError.code];
    if (closeCode) connection.socket.close(closeCode, apiError.code);
  }

  function acceptSocket(socket: WebSocket, clientAddress: string): void {
    const connection: Connection = { socket, viewer: null, topics: new Set() };
    const connectionId = randomUUID();

    // Steps run in order, so a subscription sent right after `authenticate` sees its result.
    let lastStep = Promise.resolve();
    function enqueueStep(step: () => void | Promise<void>): void {
      lastStep = lastStep.then(step).catch((error) => reportError(connection, error));
    }

    enqueueStep(() => connectLimiter.consume(clientAddress));
    socket.on('message', (data) => {
      if (socket.readyState !== socket.OPEN) return;
      // Counted on arrival, so that the queue stays bounded while a step waits for the database.
      messageLimiter.consume(connectionId).catch((error) => reportError(connection, error));
      enqueueStep(async () => {
        if (socket.readyState !== socket.OPEN) return;
        await handleClientMessage(context, hub, connection, data.toString());
      });
    });
    socket.on('pong', () => heartbeat.recordPong(socket));
    socket.on('close', () => enqueueStep(() => hub.removeConnection(connection)));
    // On a protocol error, such as an oversized message, ws closes the socket itself.
    socket.on('error', (error) => context.logger.debug({ err: error }, 'WebSocket protocol error'));
    if (!context.liveBus.isConnected) requestReconnect(socket);
  }

  return {
    handleUpgrade(request, stream, head) {
      server.handleUpgrade(request, stream, head, (socket) =>
        acceptSocket(socket, getClientAddress(request, trustedProxyCount)),
      );
    },
    close() {
      heartbeat.stop();
      server.close();
      for (const socket of server.clients) socket.close(GOING_AWAY_CLOSE_CODE, 'Server stopping');
      setTimeout(
        () => server.clients.forEach((socket) => socket.terminate()),
        CLOSE_TIMEOUT_MS,
      ).unref();
    },
  };
}
