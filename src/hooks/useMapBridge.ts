import { useCallback, useEffect, useMemo, useRef, type RefObject } from 'react';
import type { Coordinates } from '@/lib/geo/coordinates';
import {
  parseMapEvent,
  serializeMapMessage,
  type MapCommand,
  type MapContent,
} from '@/lib/map/protocol';
import type { MapHostHandle, MapHostProps } from '@/services/types';
import type { ThemeColors } from '@/theme/colors';
import { useMapLifecycle, type MapStatus } from './useMapLifecycle';

export interface MapBridgeOptions {
  content: MapContent;
  userPosition: Coordinates | null;
  colors: ThemeColors;
  /** False while another screen covers the map. */
  isVisible: boolean;
  onPinPress: (id: string) => void;
}

export interface MapBridge {
  /** The React `key` of the map host. It changes when the host has to be remounted. */
  hostKey: number;
  hostProps: Omit<MapHostProps, 'accessibilityLabel'>;
  status: MapStatus;
  retry: () => void;
  fitContent: () => void;
  centerOnUser: () => void;
}

/** Posts `command` after each document load, and whenever its serialised value changes. */
function useSyncedCommand(
  hostRef: RefObject<MapHostHandle | null>,
  loadCount: number | null,
  command: MapCommand,
): void {
  const message = useMemo(() => serializeMapMessage(command), [command]);
  useEffect(() => {
    if (loadCount !== null) hostRef.current?.postMessage(message);
  }, [hostRef, loadCount, message]);
}

/** Keeps the map document of a `MapHost` in sync with the given state. */
export function useMapBridge(options: MapBridgeOptions): MapBridge {
  const { content, userPosition, colors, isVisible, onPinPress } = options;
  const hostRef = useRef<MapHostHandle>(null);

  const sendCommand = useCallback((command: MapCommand) => {
    hostRef.current?.postMessage(serializeMapMessage(command));
  }, []);
  const sendPing = useCallback(() => sendCommand({ type: 'ping' }), [sendCommand]);
  const lifecycle = useMapLifecycle(sendPing, isVisible);

  const loadCount = lifecycle.status === 'ready' ? lifecycle.loadCount : null;
  const position = userPosition && { lat: userPosition.lat, lon: userPosition.lon };
  const contentCommand = useMemo<MapCommand>(() => ({ type: 'setContent', content }), [content]);
  // The document draws its first frame on `setContent`, so that command is sent last.
  useSyncedCommand(hostRef, loadCount, { type: 'setColors', colors });
  useSyncedCommand(hostRef, loadCount, { type: 'setUserPosition', position });
  useSyncedCommand(hostRef, loadCount, contentCommand);

  const handleMessage = (message: string): void => {
    const event = parseMapEvent(message);
    if (event?.type === 'ready') lifecycle.handleReady();
    if (event?.type === 'pong') lifecycle.handlePong();
    if (event?.type === 'pinPress') onPinPress(event.id);
  };

  return {
    hostKey: lifecycle.hostKey,
    hostProps: {
      ref: hostRef,
      onMessage: handleMessage,
      onError: lifecycle.handleError,
      onTerminate: lifecycle.handleTerminate,
    },
    status: lifecycle.status,
    retry: lifecycle.retry,
    fitContent: () => sendCommand({ type: 'fitContent' }),
    centerOnUser: () => sendCommand({ type: 'centerOnUser' }),
  };
}
