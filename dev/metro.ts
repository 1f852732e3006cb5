import { spawn } from 'node:child_process';
import { once } from 'node:events';
import type { Socket } from 'node:net';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import type { WebApp } from '@reading-habit/server/http/app';
import { OperatorError } from '@reading-habit/server/settings';
import getPort from 'get-port';
import { createProxyServer } from 'httpxy';

const PREFERRED_PORT = 8081;
const POLL_INTERVAL_MS = 250;

interface Metro {
  port: number;
  /** Proxies to Metro, so that the web app shares the API's origin as it does in production. */
  webApp: WebApp;
  waitUntilReady(): Promise<void>;
  stop(): Promise<void>;
}

async function isResponding(url: string): Promise<boolean> {
  try {
    return (await fetch(url)).ok;
  } catch {
    return false;
  }
}

function createMetroProxy(metroUrl: string): WebApp {
  const proxy = createProxyServer({ target: metroUrl });
  // With this listener, `web` and `ws` never reject.
  proxy.on('error', (error, request, connection) => {
    console.error(`Cannot proxy ${request?.url} to Metro at ${metroUrl}: ${error}`);
    connection?.destroy();
  });
  return {
    handleRequest: (request, response) => proxy.web(request, response),
    handleUpgrade: (request, socket, head) => void proxy.ws(request, socket as Socket, {}, head),
  };
}

/** Starts Expo's bundler on the dev app. */
export async function startMetro(hostType: 'localhost' | 'lan'): Promise<Metro> {
  const port = await getPort({ port: PREFERRED_PORT });
  const url = `http://localhost:${port}`;
  const args = [
    require.resolve('expo/bin/cli'),
    'start',
    '--host',
    hostType,
    '--port',
    String(port),
  ];
  const child = spawn(process.execPath, args, {
    cwd: path.join(__dirname, 'app'),
    // Metro's stdout announces its own address, which has no API behind it.
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  });
  const exitPromise = once(child, 'exit');
  process.on('exit', () => child.kill());

  return {
    port,
    webApp: createMetroProxy(url),
    async waitUntilReady() {
      while (!(await isResponding(`${url}/status`))) {
        const exitStatus = child.exitCode ?? child.signalCode;
        if (exitStatus !== null) throw new OperatorError(`expo start exited with ${exitStatus}`);
        await setTimeout(POLL_INTERVAL_MS);
      }
    },
    async stop() {
      child.kill();
      await exitPromise;
    },
  };
}
