import { lazy } from 'react';

/**
 * One lazy component serves every screen. With one each, each would suspend when first opened, even with
 * its script at hand, and React holds a fallback for 300 ms.
 */
export const LazyScreen = lazy(() => import('./OtherScreen'));
