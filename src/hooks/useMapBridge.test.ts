import { act, renderHook } from '@testing-library/react-native';
import type { RefObject } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import {
  serializeMapMessage,
  type MapCommand,
  type MapContent,
  type MapEvent,
} from '@/lib/map/protocol';
import type { MapHostHandle } from '@/services/types';
import { darkColors, lightColors } from '@/theme/colors';
import { useMapBridge, type MapBridge, type MapBridgeOptions } from './useMapBridge';
import {
  MAP_LOAD_TIMEOUT_MS,
  MAP_PING_TIMEOUT_MS,
  MAP_RESTART_WINDOW_MS,
  MAX_MAP_RESTARTS_PER_WINDOW,
} from './useMapLifecycle';

const content: MapContent = {
  pins: [{ id: '7', lat: 48.2, lon: 17.3, icon: 'car-outline', tone: 'danger' }],
  lines: [],
};
const userPosition = { lat: 48.3, lon: 17.5 };
const fullState: MapCommand[] = [
  { type: 'setColors', colors: lightColors },
  { type: 'setUserPosition', position: userPosition },
  { type: 'setContent', content },
];

const appStateListeners = new Set<(state: AppStateStatus) => void>();

function setAppState(state: AppStateStatus) {
  act(() => appStateListeners.forEach((listener) => listener(state)));
}

function advanceTime(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}

function renderBridge() {
  const options = {
    content,
    userPosition,
    colors: lightColors,
    isVisible: true,
    onPinPress: jest.fn(),
  };
  const { result, rerender } = renderHook<MapBridge, MapBridgeOptions>(useMapBridge, {
    initialProps: options,
  });
  const commands: MapCommand[] = [];
  (result.current.hostProps.ref as RefObject<MapHostHandle>).current = {
    postMessage: (message) => commands.push(JSON.parse(message)),
  };
  return {
    result,
    onPinPress: options.onPinPress,
    update: (changes: Partial<MapBridgeOptions>) => rerender({ ...options, ...changes }),
    /** The commands since the previous call. */
    takeCommands: () => commands.splice(0),
    emitEvent: (event: MapEvent) =>
      act(() => result.current.hostProps.onMessage(serializeMapMessage(event))),
    terminateProcess: () => act(() => result.current.hostProps.onTerminate()),
  };
}

function renderReadyBridge() {
  const bridge = renderBridge();
  bridge.emitEvent({ type: 'ready' });
  bridge.takeCommands();
  return bridge;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

afterEach(() => jest.useRealTimers());

describe('state sync', () => {
  it('sends nothing before the document is ready', () => {
    const bridge = renderBridge();
    bridge.update({ colors: darkColors });
    expect(bridge.takeCommands()).toEqual([]);
    expect(bridge.result.current.status).toBe('loading');
  });

  it('answers each ready event with the full state', () => {
    const bridge = renderBridge();
    bridge.emitEvent({ type: 'ready' });
    bridge.emitEvent({ type: 'ready' });
    expect(bridge.takeCommands()).toEqual([...fullState, ...fullState]);
  });

  it('sends only the changed part, to the same host', () => {
    const bridge = renderReadyBridge();
    bridge.update({ colors: darkColors });
    expect(bridge.takeCommands()).toEqual([{ type: 'setColors', colors: darkColors }]);
    expect(bridge.result.current.hostKey).toBe(0);
  });

  it('does not resend equal content', () => {
    const bridge = renderReadyBridge();
    bridge.update({ content: JSON.parse(JSON.stringify(content)) });
    expect(bridge.takeCommands()).toEqual([]);
  });

  it('forwards the view commands', () => {
    const bridge = renderReadyBridge();
    bridge.result.current.fitContent();
    bridge.result.current.centerOnUser();
    expect(bridge.takeCommands()).toEqual([{ type: 'fitContent' }, { type: 'centerOnUser' }]);
  });

  it('reports a pin press', () => {
    const bridge = renderReadyBridge();
    bridge.emitEvent({ type: 'pinPress', id: '7' });
    expect(bridge.onPinPress).toHaveBeenCalledWith('7');
  });

  it.each(['not JSON', '{"type":"pinPress"}'])('ignores the message %s', (message) => {
    const bridge = renderReadyBridge();
    act(() => bridge.result.current.hostProps.onMessage(message));
    expect(bridge.onPinPress).not.toHaveBeenCalled();
  });
});

describe('recovery', () => {
  it('fails when the document is not ready in time', () => {
    const { result } = renderBridge();
    advanceTime(MAP_LOAD_TIMEOUT_MS);
    expect(result.current.status).toBe('failed');
  });

  it('remounts the host on retry after a load error', () => {
    const { result } = renderBridge();
    act(() => result.current.hostProps.onError());
    expect(result.current.status).toBe('failed');
    act(() => result.current.retry());
    expect(result.current).toMatchObject({ status: 'loading', hostKey: 1 });
  });

  it('remounts the host and restores the state when the process ends', () => {
    const bridge = renderReadyBridge();
    bridge.terminateProcess();
    bridge.emitEvent({ type: 'ready' });
    expect(bridge.result.current).toMatchObject({ status: 'ready', hostKey: 1 });
    expect(bridge.takeCommands()).toEqual(fullState);
  });

  it('fails when the process keeps ending, even if each load succeeds', () => {
    const bridge = renderBridge();
    for (let count = 0; count <= MAX_MAP_RESTARTS_PER_WINDOW; count++) {
      bridge.emitEvent({ type: 'ready' });
      bridge.terminateProcess();
    }
    expect(bridge.result.current.status).toBe('failed');
  });

  it('keeps restarting when terminations are far apart', () => {
    const bridge = renderBridge();
    for (let count = 0; count <= MAX_MAP_RESTARTS_PER_WINDOW; count++) {
      bridge.emitEvent({ type: 'ready' });
      advanceTime(MAP_RESTART_WINDOW_MS);
      bridge.terminateProcess();
    }
    expect(bridge.result.current.status).toBe('loading');
  });

  it('keeps the host that answers the foreground ping', () => {
    const bridge = renderReadyBridge();
    setAppState('active');
    expect(bridge.takeCommands()).toEqual([{ type: 'ping' }]);
    bridge.emitEvent({ type: 'pong' });
    advanceTime(MAP_PING_TIMEOUT_MS);
    expect(bridge.result.current.hostKey).toBe(0);
  });

  it('remounts the host that does not answer the foreground ping', () => {
    const { result } = renderReadyBridge();
    setAppState('active');
    advanceTime(MAP_PING_TIMEOUT_MS);
    expect(result.current.hostKey).toBe(1);
  });

  it('sends no ping while another screen covers the map', () => {
    const bridge = renderReadyBridge();
    bridge.update({ isVisible: false });
    setAppState('active');
    expect(bridge.takeCommands()).toEqual([]);
  });

  it('remounts a host that does not answer after another screen has covered it', () => {
    const bridge = renderReadyBridge();
    bridge.update({ isVisible: false });
    bridge.update({ isVisible: true });
    advanceTime(MAP_PING_TIMEOUT_MS);
    expect(bridge.result.current.hostKey).toBe(1);
  });

  it('cancels the ping timeout in the background', () => {
    const { result } = renderReadyBridge();
    setAppState('active');
    setAppState('background');
    advanceTime(MAP_PING_TIMEOUT_MS);
    expect(result.current.hostKey).toBe(0);
  });
});
