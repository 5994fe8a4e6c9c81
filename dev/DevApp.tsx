import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { App } from '@/App';
import type { Services } from '@/services/types';
import { devSettings } from './simulation/devSettings';

/**
 * The app. It restarts when the feed scenario or the GPS source changes, and on a switch to coarse
 * fixes, which it would ignore after a precise one.
 */
export function DevApp({ services }: { services: Services }): ReactNode {
  const launchKey = useStore(
    devSettings,
    ({ feed, position, accuracyM }) => `${feed}/${position === 'real-gps'}/${accuracyM === '500'}`,
  );
  return <App key={launchKey} services={services} />;
}
