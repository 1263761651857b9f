import { createWebSocketPushService } from '../../src/api/webSocketPushService';

let sockets;

class FakeWebSocket {
  close = jest.fn();

  constructor(url) {
    this.url = url;
    sockets.push(this);
  }

  receive(message) {
    this.onmessage?.({ data: JSON.stringify(message) });
  }
}

function createService(permission = 'granted') {
  return createWebSocketPushService({
    baseUrl: 'https://api.sunisle.test',
    notifications: { getPermission: async () => permission },
  });
}

async function connectService() {
  const service = createService();
  const registration = service.register();
  await jest.advanceTimersByTimeAsync(0);
  sockets[0].receive({ type: 'token', token: 'first-token' });
  return { service, token: await registration };
}

beforeEach(() => {
  sockets = [];
  global.WebSocket = FakeWebSocket;
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('connects to the secure stream of the API', async () => {
  await connectService();

  expect(sockets[0].url).toBe('wss://api.sunisle.test/push/stream');
});

it("resolves to the server's token", async () => {
  expect((await connectService()).token).toBe('first-token');
});

it('keeps one socket when registered again', async () => {
  const { service } = await connectService();

  await service.register();

  expect(sockets).toHaveLength(1);
});

it('opens no socket when notifications are refused', async () => {
  const token = await createService('blocked').register();

  expect([token, sockets]).toEqual([null, []]);
});

it('opens no socket when unregistered during the permission check', async () => {
  const service = createService();

  await Promise.all([service.register(), service.unregister()]);

  expect(sockets).toEqual([]);
});

it('resolves to null when the server does not answer in 10 seconds', async () => {
  const registration = createService().register();

  await jest.advanceTimersByTimeAsync(10_000);

  expect(await registration).toBeNull();
});

it('passes decoded messages to its handler', async () => {
  const { service } = await connectService();
  const handler = jest.fn();
  service.onMessage(handler);

  sockets[0].receive({ type: 'update' });

  expect(handler.mock.calls).toEqual([[{ type: 'update' }]]);
});

it.each([
  ['is not JSON', '<html>'],
  ['exceeds the size limit', JSON.stringify('x'.repeat(1_000_000))],
])('ignores a message that %s', async (_description, data) => {
  const { service } = await connectService();
  const handler = jest.fn();
  service.onMessage(handler);

  sockets[0].onmessage({ data });

  expect(handler).not.toHaveBeenCalled();
});

it('doubles the jitter after each failed attempt, up to a minute', async () => {
  await connectService();

  const delaysMs = Array.from({ length: 6 }, () => {
    const closedAt = jest.now();
    sockets.at(-1).onclose();
    jest.advanceTimersToNextTimer();
    return jest.now() - closedAt;
  });

  expect(delaysMs).toEqual([3000, 5000, 9000, 17000, 31000, 31000]);
});

it('replaces a socket that was silent for a minute', async () => {
  await connectService();

  jest.advanceTimersByTime(63_000);

  expect(sockets.map(({ close }) => close.mock.calls.length)).toEqual([1, 0]);
});

it('keeps a socket that receives heartbeats', async () => {
  await connectService();

  jest.advanceTimersByTime(50_000);
  sockets[0].receive({ type: 'heartbeat' });
  jest.advanceTimersByTime(50_000);

  expect(sockets).toHaveLength(1);
});

it('does not reconnect after unregistering', async () => {
  const { service } = await connectService();
  sockets[0].onclose();

  await service.unregister();
  jest.advanceTimersByTime(120_000);

  expect(sockets).toHaveLength(1);
});
