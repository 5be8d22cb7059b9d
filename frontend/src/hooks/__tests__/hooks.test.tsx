import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { createTestDevice } from '@tankside/dev/testing/headless';
import { logDeath } from '@tankside/domain/health';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { signOut } from '@/store';
import {
  createHistoryFixture,
  createLabFixture,
  createServerFixture,
  createSoloFixture,
  OLD_TIME_RANGE,
} from '@/store/__tests__/fixtures';

import { useCurrentUser, useEventRange, useLab, useLabQuery, useStockEvents, useToday } from '..';

const Stack = createStackNavigator();

afterEach(() => jest.useRealTimers());

function renderDeviceHook(device, useValue) {
  const wrapper = ({ children }) => <Provider store={device.store}>{children}</Provider>;
  return renderHook(useValue, { wrapper });
}

function getCurrentCount(state, stockId) {
  return state.stock.get(stockId).currentCount;
}

describe('useLabQuery', () => {
  async function saveWhileUnfocused() {
    const { device, stock, death } = await createSoloFixture();
    const navigation = createNavigationContainerRef();
    const wrapper = ({ children }) => (
      <Provider store={device.store}>
        <NavigationContainer ref={navigation}>
          <Stack.Navigator screenOptions={{ animation: 'none', headerShown: false }}>
            <Stack.Screen name="First">{() => children}</Stack.Screen>
            <Stack.Screen name="Second">{() => null}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </Provider>
    );
    const { result } = renderHook(() => useLabQuery(getCurrentCount, stock.id), { wrapper });
    await act(async () => navigation.navigate('Second'));
    await act(() => device.runCommand(logDeath, death));
    return { navigation, result };
  }

  it('follows a save outside a navigator', async () => {
    const { device, stock, death } = await createSoloFixture();
    const { result } = renderDeviceHook(device, () => useLabQuery(getCurrentCount, stock.id));

    await act(() => device.runCommand(logDeath, death));

    expect(result.current).toBe(9);
  });

  it('does not recompute for the same state and arguments', async () => {
    const { device, stock } = await createSoloFixture();
    const query = jest.fn(getCurrentCount);
    const { rerender } = renderDeviceHook(device, () => useLabQuery(query, stock.id));

    rerender({});

    expect(query).toHaveBeenCalledTimes(1);
  });

  it('does not update a screen that is not focused', async () => {
    const { result } = await saveWhileUnfocused();

    expect(result.current).toBe(10);
  });

  it('catches up when the screen is focused again', async () => {
    const { navigation, result } = await saveWhileUnfocused();

    await act(async () => navigation.goBack());

    expect(result.current).toBe(9);
  });
});

it('keeps the lab and the user for the screens that close after a sign-out', async () => {
  const { device } = await createServerFixture();
  const { result } = renderDeviceHook(device, () => [useLab().name, useCurrentUser().displayName]);

  await act(() => device.dispatch(signOut()));

  expect(result.current).toEqual(['Test Lab', 'Researcher One']);
});

it('changes the date at midnight in the time zone of the lab', async () => {
  jest.useFakeTimers({ now: new Date('2027-01-08T18:29:30.000Z') });
  const { lab } = createLabFixture({ mode: 'solo', timeZone: 'Asia/Kolkata' });
  const { result } = renderDeviceHook(await createTestDevice({ soloLab: lab }), useToday);
  expect(result.current).toBe('2027-01-08');

  await act(() => jest.advanceTimersByTimeAsync(30_000));

  expect(result.current).toBe('2027-01-09');
});

function useOldEventRange() {
  return useEventRange(OLD_TIME_RANGE);
}

describe.each([
  ['useStockEvents', useStockEvents],
  ['useEventRange', useOldEventRange],
])('%s', (_name, useEvents) => {
  async function createEventFixture() {
    const { lab, stock, oldEventId } = createHistoryFixture();
    const device = await createTestDevice({ soloLab: lab });
    return {
      device,
      oldEventId,
      renderEvents: () => renderDeviceHook(device, () => useEvents(stock.id)),
    };
  }

  it('is loading until the older events are in the state', async () => {
    const { device, oldEventId, renderEvents } = await createEventFixture();

    const { result } = renderEvents();

    expect(result.current.status).toBe('loading');
    await waitFor(() => expect(result.current.status).toBe('ready'));
    expect(device.state.healthEvent.get(oldEventId)).toBeDefined();
  });

  it('is ready on the first render if the events are loaded', async () => {
    const { renderEvents } = await createEventFixture();
    const { result } = renderEvents();
    await waitFor(() => expect(result.current.status).toBe('ready'));

    expect(renderEvents().result.current.status).toBe('ready');
  });

  it('loads on a retry after a failed read', async () => {
    const { device, renderEvents } = await createEventFixture();
    device.adapters.storage.failReads();
    const { result } = renderEvents();
    await waitFor(() => expect(result.current.status).toBe('error'));

    device.adapters.storage.clearFailures();
    await act(async () => result.current.retry());

    expect(result.current.status).toBe('ready');
  });
});
