import { createConnectivity } from '../connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

const netInfo = jest.requireMock('@react-native-community/netinfo');

afterEach(() => jest.resetAllMocks());

it('disables the reachability probe', () => {
  createConnectivity();

  const [configuration] = netInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

it.each([
  { isConnected: true, isOnline: true },
  { isConnected: false, isOnline: false },
  { isConnected: null, isOnline: true },
])(
  'maps isConnected=$isConnected to isOnline=$isOnline',
  ({ isConnected, isOnline }) => {
    const listener = jest.fn();
    createConnectivity().addListener(listener);
    const [emitState] = netInfo.addEventListener.mock.lastCall;

    // Without the probe, isInternetReachable is always false on iOS.
    emitState({ isConnected, isInternetReachable: false });

    expect(listener).toHaveBeenCalledWith(isOnline);
  },
);

it("returns NetInfo's unsubscribe function", () => {
  const unsubscribe = jest.fn();
  netInfo.addEventListener.mockReturnValue(unsubscribe);

  expect(createConnectivity().addListener(jest.fn())).toBe(unsubscribe);
});
