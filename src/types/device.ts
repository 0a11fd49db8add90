import type { ComponentType } from 'react';

export type Unsubscribe = () => void;

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface PickedFile {
  /** Usable as the `uri` of an Image source when `mime` is an image type. */
  uri: string;
  name: string;
  mime: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

/**
 * Images come back compressed to a long edge of 2000 px. Both methods reject with an AppError:
 * cameraPermissionDenied, cameraUnavailable or fileCorrupt.
 */
export interface Camera {
  /** Resolves to null when the user cancels. */
  takePhoto(): Promise<PickedFile | null>;
  /** Resolves to an empty array when the user cancels. */
  pickPhotos(maxCount: number): Promise<PickedFile[]>;
}

export interface PdfPicker {
  /** Resolves to null when the user cancels. */
  pickPdf(): Promise<PickedFile | null>;
}

export interface QrScannerProps {
  onScan(text: string): void;
  onError(code: 'cameraPermissionDenied' | 'cameraUnavailable'): void;
}

/** Asks for the camera permission on mount, then fills its parent with the camera's view. */
export type QrScanner = ComponentType<QrScannerProps>;

export interface SharedFile {
  name: string;
  mime: string;
  bytes: Uint8Array;
}

/** Both methods resolve when the user cancels. */
export interface ShareSheet {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}

export interface Clipboard {
  writeText(text: string): Promise<void>;
  readText(): Promise<string>;
}

export interface Connectivity {
  /** Calls `listener` with the current state, then with every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface CrashReporter {
  /** `metadata` must hold no content of a receipt and no personal data. */
  reportError(error: Error, metadata?: Record<string, string | number>): void;
}

export interface OperatingSystem {
  /** The user's first preferred locale, as a BCP-47 tag. */
  getLanguageTag(): string;
  /** The currency of the user's region, or null. */
  getCurrency(): string | null;
  /** Calls `listener` with the link that launched the app, if any, then with each later one. */
  subscribeToLinks(listener: (url: string) => void): Unsubscribe;
  /** Calls `listener` when the app enters or leaves the foreground. */
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
  openAppSettings(): Promise<void>;
  /** Opens `url` in the browser. */
  openUrl(url: string): Promise<void>;
}
