import type { Href } from 'expo-router';
import type { ComponentType, PropsWithChildren } from 'react';
import type { VerticalPagerProps } from './vertical-pager';

export interface NetworkState {
  isOnline: boolean;
  isCellular: boolean;
}

export interface Connectivity {
  /** Calls `listener` with the current state and each later one. Returns the unsubscribe function. */
  subscribe(listener: (state: NetworkState) => void): () => void;
  refresh(): void;
}

export interface SharedLink {
  title: string;
  url: string;
}

/** The modules that work only on a phone. Each entry point passes its own to AppRoot. */
export interface NativeModules {
  SafeAreaProvider: ComponentType<PropsWithChildren>;
  VerticalPager: ComponentType<VerticalPagerProps>;
  connectivity: Connectivity;
  shareLink: (link: SharedLink) => Promise<void>;
  /** Opens a route of the app through its URL scheme. */
  openDeepLink: (path: Extract<Href, string>) => Promise<void>;
  openSettings: () => Promise<void>;
}
