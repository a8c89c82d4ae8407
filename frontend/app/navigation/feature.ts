import type { ComponentType } from 'react';
import type { ScreenProps, StackParams, TabParams } from '@/lib/routes';

/** A screen from `lazyScreen` can be fetched ahead of its first use. */
export type Preloadable<Props> = ComponentType<Props> & { preload?(): Promise<unknown> };

interface StackRoute<Name extends keyof StackParams> {
  /** Its link under `/app/`, such as `reports/:id`. */
  path: string;
  screen: Preloadable<ScreenProps<Name>>;
  /** For the params of a link that are not text, such as `{ lat: Number }`. */
  parse?: Record<string, (value: string) => unknown>;
}

/** What one feature adds to the app. */
export interface Feature {
  tabs?: { [Name in keyof TabParams]?: Preloadable<object> };
  screens?: { [Name in keyof StackParams]?: StackRoute<Name> };
  /** Mounted once, beside the navigator, for as long as a resident is signed in. */
  Listener?: ComponentType;
}
