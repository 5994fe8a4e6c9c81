import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';
import type { RouteOrigin } from '@/lib/ahead/routeOrigin';

/** A list within this offset of its top counts as not scrolled. */
const TOP_OFFSET = 4;

interface FrozenOrigin {
  /** The origin that decides which rows are listed. */
  listOrigin: RouteOrigin;
  scrollHandlers: Pick<
    ScrollViewProps,
    'onTouchStart' | 'onTouchEnd' | 'onTouchCancel' | 'onScroll'
  >;
}

/**
 * Freezes the origin while the list is touched or scrolled, so that a passed row does not shift the
 * others under the user's finger. Back at the top, the list follows the car again.
 */
export function useFrozenOrigin(origin: RouteOrigin): FrozenOrigin {
  const [isTouched, setIsTouched] = useState(false);
  const [isScrolled, setIsScrolled] = useState(false);
  const [listOrigin, setListOrigin] = useState(origin);
  const isFrozen = isTouched || isScrolled;
  if (!isFrozen && listOrigin !== origin) setListOrigin(origin);

  return {
    listOrigin: isFrozen ? listOrigin : origin,
    scrollHandlers: {
      onTouchStart: () => setIsTouched(true),
      onTouchEnd: () => setIsTouched(false),
      onTouchCancel: () => setIsTouched(false),
      onScroll: (event) => setIsScrolled(event.nativeEvent.contentOffset.y > TOP_OFFSET),
    },
  };
}
