import type { ImagePickerAsset } from 'expo-image-picker';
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

export interface LocalFile {
  uri: string;
  sizeBytes: number;
  /** Returns fewer than `lengthBytes` at the end of the file. */
  readBytes(offsetBytes: number, lengthBytes: number): Promise<Uint8Array>;
}

/** A stored file outlasts a relaunch. It is identified by name, because its URI can change. */
export interface FileAccess {
  openFile(uri: string): Promise<LocalFile>;
  /** Moves the file at `sourceUri`, and replaces a stored file of the same name. */
  storeFile(sourceUri: string, name: string): Promise<LocalFile>;
  openStoredFile(name: string): Promise<LocalFile>;
  listStoredFiles(): Promise<string[]>;
  deleteStoredFile(name: string): Promise<void>;
}

export interface CompressionOptions {
  maxEdgePixels: number;
  bitsPerSec: number;
  signal: AbortSignal;
  /** `ratio` is from 0 to 1. */
  onProgress: (ratio: number) => void;
}

export interface VideoTools {
  /** 0 when the picker could not measure it. */
  getDurationSec(asset: ImagePickerAsset): number;
  /** Resolves to the URI of a temporary JPEG file. */
  createThumbnail(videoUri: string): Promise<string>;
  /** Resolves to the URI of a temporary MP4 file. */
  compressVideo(videoUri: string, options: CompressionOptions): Promise<string>;
}

export interface DateTimePickerProps {
  /** Shown and edited in the device's time zone. */
  value: Date;
  minimumDate: Date;
  onChange: (value: Date) => void;
}

/** The modules that work only on a phone. Each entry point passes its own to AppRoot. */
export interface NativeModules {
  SafeAreaProvider: ComponentType<PropsWithChildren>;
  VerticalPager: ComponentType<VerticalPagerProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  connectivity: Connectivity;
  fileAccess: FileAccess;
  videoTools: VideoTools;
  shareLink: (link: SharedLink) => Promise<void>;
  /** Opens a route of the app through its URL scheme. */
  openDeepLink: (path: Extract<Href, string>) => Promise<void>;
  openSettings: () => Promise<void>;
}
