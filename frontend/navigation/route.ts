import type { ComponentType } from 'react';

export type ScreenLoader = () => Promise<{ default: ComponentType<never> }>;

export interface Route {
  /** The screen's link, such as `orders/:id`. Other parameters go in the query, so keep them strings. */
  path: string;
  load: ScreenLoader;
}

export type Routes<Params> = Record<keyof Params, Route>;
