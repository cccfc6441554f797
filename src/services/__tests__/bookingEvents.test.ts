import { FakeEventStream } from '../../../test/FakeEventStream';
import { advanceTime } from '../../../test/timers';
import {
  IDLE_TIMEOUT_MS,
  INITIAL_RECONNECT_DELAY_MS,
  MAX_RECONNECT_DELAY_MS,
  subscribeToBookingEvents,
} from '../bookingEvents';

function startSubscription({ isAvailable = true } = {}) {
  const stream = new FakeEventStream();
  stream.isAvailable = isAvailable;
  const onEvent = jest.fn();
  const onConnectionChange = jest.fn();
  const unsubscribe = subscribeToBookingEvents({
    apiUrl: 'https://api.potli.test',
    fetchStream: stream.fetchStream,
    bookingId: 'booking-1',
    headers: { Authorization: 'Bearer token' },
    onEvent,
    onConnectionChange,
  });
  return { onEvent, onConnectionChange, stream, unsubscribe };
}

beforeEach(() => {
  // Removes the jitter from the reconnect delay.
  jest.spyOn(Math, 'random').mockReturnValue(0.999_999);
});

afterEach(() => {
  jest.mocked(Math.random).mockRestore();
});

it("requests the booking's stream with the session token", () => {
  const { stream } = startSubscription();

  expect(stream.connections).toMatchObject([
    {
      url: 'https://api.potli.test/bookings/booking-1/events',
      init: { headers: { Authorization: 'Bearer token' } },
    },
  ]);
});

it('reports an event that is split across chunks once', async () => {
  const { onEvent, stream } = startSubscription();

  stream.sendText('event:booking\nda');
  stream.sendText('ta:{"revision":3}\n\n');
  await advanceTime(0);

  expect(onEvent.mock.calls).toEqual([[{ revision: 3 }]]);
});

it('reports no event for a heartbeat', async () => {
  const { onEvent, stream } = startSubscription();

  stream.sendHeartbeat();
  await advanceTime(0);

  expect(onEvent).not.toHaveBeenCalled();
});

it('reports a connection from the first event until the stream ends', async () => {
  const { onConnectionChange, stream } = startSubscription();

  stream.sendEvent();
  stream.closeConnection();
  await advanceTime(0);

  expect(onConnectionChange.mock.calls).toEqual([[true], [false]]);
});

it('doubles the reconnect delay after each failure', async () => {
  const { stream } = startSubscription({ isAvailable: false });

  await advanceTime((1 + 2 + 4) * INITIAL_RECONNECT_DELAY_MS);

  expect(stream.connections).toHaveLength(4);
});

it('limits the reconnect delay', async () => {
  const { stream } = startSubscription({ isAvailable: false });
  await advanceTime(10 * MAX_RECONNECT_DELAY_MS);
  const connectionCount = stream.connections.length;

  await advanceTime(3 * MAX_RECONNECT_DELAY_MS);

  expect(stream.connections).toHaveLength(connectionCount + 3);
});

it('resets the reconnect delay after a heartbeat', async () => {
  const { stream } = startSubscription({ isAvailable: false });
  await advanceTime(MAX_RECONNECT_DELAY_MS);
  stream.isAvailable = true;
  await advanceTime(MAX_RECONNECT_DELAY_MS);
  const connectionCount = stream.connections.length;

  stream.sendHeartbeat();
  stream.closeConnection();
  await advanceTime(INITIAL_RECONNECT_DELAY_MS);

  expect(stream.connections).toHaveLength(connectionCount + 1);
});

it('replaces a connection that sends nothing within the idle timeout', async () => {
  const { stream } = startSubscription();
  stream.sendEvent();

  await advanceTime(IDLE_TIMEOUT_MS + INITIAL_RECONNECT_DELAY_MS);

  expect(stream.connections).toHaveLength(2);
  expect(stream.openConnectionCount).toBe(1);
});

it('restarts the idle timeout on a heartbeat', async () => {
  const { stream } = startSubscription();

  await advanceTime(IDLE_TIMEOUT_MS - 1);
  stream.sendHeartbeat();
  await advanceTime(IDLE_TIMEOUT_MS - 1);

  expect(stream.connections).toHaveLength(1);
});

it.each([
  ['an open connection', true],
  ['a reconnect delay', false],
])(
  'sends no further request when unsubscribed during %s',
  async (_name, isAvailable) => {
    const { stream, unsubscribe } = startSubscription({ isAvailable });
    await advanceTime(0);

    unsubscribe();
    await advanceTime(IDLE_TIMEOUT_MS + MAX_RECONNECT_DELAY_MS);

    expect(stream.connections).toHaveLength(1);
    expect(stream.openConnectionCount).toBe(0);
  },
);
