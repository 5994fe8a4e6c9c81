import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { App } from '@/App';
import type { Services } from '@/services/types';
import { devSettings } from './simulation/devSettings';

/** The app. It restarts, and so syncs and watches again, when the feed scenario or GPS source changes. */
export function DevApp({ services }: { services: Services }): ReactNode {
  const launchKey = useStore(
    devSettings,
    ({ feed, position }) => `${feed}/${position === 'real-gps'}`,
  );
  return <App key={launchKey} services={services} />;
}
