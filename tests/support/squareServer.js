import { once } from 'node:events';
import http from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { createSquareTransport } from '../../src/services/square/createSquareTransport';

const servers = [];

afterEach(() => {
  for (const server of servers.splice(0)) {
    server.closeAllConnections();
    server.close();
  }
});

async function parseRequest(message) {
  const { pathname, searchParams } = new URL(message.url, 'http://127.0.0.1');
  const body = await readText(message);
  return {
    method: message.method,
    url: pathname,
    params: Object.fromEntries(searchParams),
    headers: { ...message.headers, Authorization: message.headers.authorization },
    data: body ? JSON.parse(body) : undefined,
  };
}

/**
 * Serves the fake Square of `services` on a loopback port, and points the real axios transport at
 * it. The returned `intercept(request)` can be replaced to answer in place of the fake.
 */
export async function serveSquareOverHttp(services, { timeoutMs } = {}) {
  const sendToFake = services.square.sendRequest;
  const controls = { requests: [], intercept: () => undefined };
  const server = http.createServer(async (message, response) => {
    const request = await parseRequest(message);
    controls.requests.push(request);
    const { status, data } = (await controls.intercept(request)) ?? (await sendToFake(request));
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(data));
  });
  servers.push(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const baseUrl = `http://127.0.0.1:${server.address().port}`;
  services.square.sendRequest = createSquareTransport(baseUrl, timeoutMs);
  return controls;
}
