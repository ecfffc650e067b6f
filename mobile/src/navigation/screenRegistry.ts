import type { ComponentType } from 'react';

/** Maps each route to a getter of its screen, so that the screen's module loads on first use. */
export type ScreenRegistry<Routes> = Record<keyof Routes, () => ComponentType>;
