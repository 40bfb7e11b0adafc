import type { PushGateway } from '../../src/platform/PushGateway';
import { createWebSocketGateway } from '../../src/platform/webSocketGateway';

let sockets: MockWebSocket[];
let gateway: PushGateway;
const handler = jest.fn();

class MockWebSocket extends EventTarget {
  url: string;
  readyState = 1;
  send = jest.fn();
  close = jest.fn();

  constructor(url: string) {
    super();
    this.url = url;
    sockets.push(this);
  }

  emitEvent(type: string, fields = {}) {
    this.dispatchEvent(Object.assign(new Event(type), fields));
  }
}

beforeEach(async () => {
  jest.useFakeTimers();
  handler.mockClear();
  sockets = [];
  Object.assign(globalThis, { WebSocket: MockWebSocket });
  // React Native has no such global.
  Reflect.deleteProperty(globalThis, 'MessageEvent');
  gateway = createWebSocketGateway('https://api.rankline.test');
  gateway.onMessage(handler);
  gateway.register('secret-1');
  await jest.advanceTimersByTimeAsync(0);
  sockets[0].emitEvent('open');
});

afterEach(() => jest.useRealTimers());

test('sends the secret in the first message, not in the URL', () => {
  expect(sockets[0].url).toBe('wss://api.rankline.test/live');
  expect(sockets[0].send.mock.calls).toEqual([['{"deviceSecret":"secret-1"}']]);
});

test('passes a message to the handler', () => {
  sockets[0].emitEvent('message', { data: '{"type":"ready"}' });

  expect(handler.mock.calls).toEqual([[{ type: 'ready' }]]);
});

test.each(['{"type":"unknown"}', '{"type":'])(
  'ignores the message %s',
  data => {
    sockets[0].emitEvent('message', { data });

    expect(handler).not.toHaveBeenCalled();
  },
);

test('authenticates again after the server closes the connection', async () => {
  sockets[0].emitEvent('close', { code: 1013 });
  await jest.advanceTimersByTimeAsync(1000);

  sockets[1].emitEvent('open');

  expect(sockets[1].send).toHaveBeenCalledWith('{"deviceSecret":"secret-1"}');
});

test('a second registration closes the first connection', () => {
  gateway.register('secret-2');

  expect(sockets[0].close).toHaveBeenCalled();
});

test('stays closed after unregister', async () => {
  gateway.unregister();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(1);
});
