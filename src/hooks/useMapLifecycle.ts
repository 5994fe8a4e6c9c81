import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

export const MAP_LOAD_TIMEOUT_MS = 15_000;
export const MAP_PING_TIMEOUT_MS = 3_000;
export const MAP_RESTART_WINDOW_MS = 60_000;
export const MAX_MAP_RESTARTS_PER_WINDOW = 2;

export type MapStatus = 'loading' | 'ready' | 'failed';

interface MapLifecycle {
  hostKey: number;
  status: MapStatus;
  /** Increases with each document load, including a reload inside the same host. */
  loadCount: number;
  retry: () => void;
  handleReady: () => void;
  handlePong: () => void;
  handleError: () => void;
  handleTerminate: () => void;
}

/**
 * Tracks whether the map document is running, and changes `hostKey` to restart it. A covered WebView
 * delivers no messages, so the timeouts run only while `isVisible`.
 */
export function useMapLifecycle(sendPing: () => void, isVisible: boolean): MapLifecycle {
  const [hostKey, setHostKey] = useState(0);
  const [status, setStatus] = useState<MapStatus>('loading');
  const [loadCount, setLoadCount] = useState(0);
  const restartTimes = useRef<number[]>([]);
  const isCovered = useRef(false);
  const pingTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const retry = useCallback(() => {
    setHostKey((key) => key + 1);
    setStatus('loading');
  }, []);

  const handleReady = useCallback(() => {
    setLoadCount((count) => count + 1);
    setStatus('ready');
  }, []);

  const handleError = useCallback(() => setStatus('failed'), []);

  const clearPingTimer = useCallback(() => clearTimeout(pingTimer.current), []);

  const handleTerminate = useCallback(() => {
    const now = Date.now();
    const recentTimes = restartTimes.current.filter((time) => now - time < MAP_RESTART_WINDOW_MS);
    if (recentTimes.length >= MAX_MAP_RESTARTS_PER_WINDOW) {
      setStatus('failed');
      return;
    }
    restartTimes.current = [...recentTimes, now];
    retry();
  }, [retry]);

  useEffect(() => {
    if (status !== 'loading' || !isVisible) return;
    const loadTimer = setTimeout(handleError, MAP_LOAD_TIMEOUT_MS);
    return () => clearTimeout(loadTimer);
  }, [status, isVisible, hostKey, handleError]);

  // iOS can end the process of a background or covered WebView without reporting it.
  useEffect(() => {
    const wasCovered = isCovered.current;
    isCovered.current = !isVisible;
    if (status !== 'ready' || !isVisible) return;

    function checkProcess(): void {
      pingTimer.current = setTimeout(handleTerminate, MAP_PING_TIMEOUT_MS);
      sendPing();
    }

    if (wasCovered) checkProcess();
    const subscription = AppState.addEventListener('change', (appState) => {
      clearPingTimer();
      if (appState === 'active') checkProcess();
    });
    return () => {
      subscription.remove();
      clearPingTimer();
    };
  }, [status, isVisible, loadCount, clearPingTimer, handleTerminate, sendPing]);

  return {
    hostKey,
    status,
    loadCount,
    retry,
    handleReady,
    handlePong: clearPingTimer,
    handleError,
    handleTerminate,
  };
}
