import { createContext } from 'react';

/** Separate from the stores, so that the primitives also work in the error boundary's fallback. */
export const ReducedMotionContext = createContext(true);
