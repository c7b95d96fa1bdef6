import type { ComponentType, ReactNode } from 'react';
import type { RefreshControlProps, StyleProp, ViewStyle } from 'react-native';
import type { Direction } from '../utils/textDirection';

export type Unsubscribe = () => void;

export type SqlValue = string | number | null;

export interface SqlStatement {
  /** Exactly one SQL statement. */
  sql: string;
  parameters?: SqlValue[];
}

export type RunQuery = <Row>(
  sql: string,
  parameters?: SqlValue[],
) => Promise<Row[]>;

export interface SqlConnection {
  runQuery: RunQuery;
  /** Runs at least one statement, all in one atomic transaction. */
  executeBatch: (statements: SqlStatement[]) => Promise<void>;
}

/** Excluded from the system backup on both platforms. */
export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
}

export interface Tokens {
  token: string;
  refreshToken: string;
  userId: string;
}

export interface TokenStorage {
  readTokens: () => Promise<Tokens | null>;
  writeTokens: (tokens: Tokens) => Promise<void>;
  clearTokens: () => Promise<void>;
}

export interface ByteRange {
  offset: number;
  length: number;
}

/** Every path is absolute and has no URI scheme. A write needs its parent directory to exist. */
export interface FileSystem {
  documentDirectory: string;
  cacheDirectory: string;
  /** Creates missing parent directories too, and accepts an existing directory. */
  createDirectory: (path: string) => Promise<void>;
  listFileNames: (directory: string) => Promise<string[]>;
  hasPath: (path: string) => Promise<boolean>;
  getFileSize: (path: string) => Promise<number>;
  readBytes: (path: string, range?: ByteRange) => Promise<Uint8Array>;
  writeBytes: (path: string, bytes: Uint8Array) => Promise<void>;
  /** Creates the file when it is missing. */
  appendBytes: (path: string, bytes: Uint8Array) => Promise<void>;
  /** Rejects when `destinationPath` exists. */
  moveFile: (sourcePath: string, destinationPath: string) => Promise<void>;
  /** Deletes a file, or a directory with its contents. Accepts a missing path. */
  deletePath: (path: string) => Promise<void>;
  /** The URI from which an image view or `decodeImage` loads the file. */
  getFileUri: (path: string) => string;
}

export type ImagePickerResult =
  /** `paths` are temporary copies, which the caller deletes. Empty when the user cancels. */
  { status: 'picked'; paths: string[] } | { status: 'permissionDenied' };

export interface JpegOptions {
  /** The new length of one side; the other follows the aspect ratio. Null keeps the size. */
  resize: { width: number } | { height: number } | null;
  quality: number;
}

export interface JpegFile {
  /** A file in the cache directory, which the caller moves or deletes. */
  path: string;
  width: number;
  height: number;
}

/** An upright bitmap in native memory, held until `release` is called. */
export interface DecodedImage {
  width: number;
  height: number;
  saveJpeg: (options: JpegOptions) => Promise<JpegFile>;
  release: () => void;
}

export interface PickedDocument {
  name: string;
  /** A temporary copy, which the caller deletes. */
  path: string;
}

export interface SharedFile {
  /** A file in the cache directory; Android can share no other. */
  path: string;
  mimeType: string;
}

export interface DeviceLocale {
  /** A BCP 47 tag such as `ar-EG`. */
  languageTag: string;
  direction: Direction;
  /** Null when the platform does not report it. */
  uses24HourClock: boolean | null;
}

export type ThemePreference = 'system' | 'light' | 'dark';

export interface KeyBinding {
  /** Reported back through `onShortcut`. */
  id: string;
  /**
   * `Tab`, `Enter`, `Backspace`, `ArrowUp`, `ArrowDown` or a lower-case letter.
   * Without a modifier, three keys stay with a focused input that can use them:
   * `Backspace` unless the caret is at offset 0 with no selection, `ArrowUp`
   * unless the caret is on the first line, and `ArrowDown` unless it is on the last.
   */
  key: string;
  /** Cmd on iOS, Ctrl on Android. */
  hasCommand: boolean;
  hasShift: boolean;
}

export interface TextDrop {
  text: string;
  /** The drop point in density-independent pixels from the view's top left corner. */
  x: number;
  y: number;
}

export interface HardwareInputViewProps {
  /** The keys that the view consumes. None is consumed during text composition. */
  keyBindings: KeyBinding[];
  onShortcut: (keyBindingId: string) => void;
  /** When absent, the view refuses drops. A drop with no text is always refused. */
  onTextDrop?: (drop: TextDrop) => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The device capabilities. The entry point passes them to `App`. */
export interface Services {
  apiBaseUrl: string;
  /** Milliseconds since the Unix epoch, by the device's clock. */
  getCurrentTime: () => number;
  openSqlConnection: () => Promise<SqlConnection>;
  keyValueStorage: KeyValueStorage;
  tokenStorage: TokenStorage;
  fileSystem: FileSystem;
  /** `maxCount` is at least 1. */
  pickImages: (maxCount: number) => Promise<ImagePickerResult>;
  decodeImage: (uri: string) => Promise<DecodedImage>;
  /** Resolves to null when the user cancels. */
  pickDocument: () => Promise<PickedDocument | null>;
  /** Also resolves when the user cancels. The receiving app may read the files later. */
  shareFiles: (files: SharedFile[]) => Promise<void>;
  copyToClipboard: (text: string) => void;
  /** Calls `listener` with the current state soon after subscribing, and on each change. */
  subscribeToNetwork: (listener: (isOnline: boolean) => void) => Unsubscribe;
  /** Calls `listener` on each change. The app starts in the foreground. */
  subscribeToForeground: (
    listener: (isForeground: boolean) => void,
  ) => Unsubscribe;
  /** Calls `listener` with the URL that launched the app, if any, and with each later one. */
  subscribeToDeepLinks: (listener: (url: string) => void) => Unsubscribe;
  getLocale: () => DeviceLocale;
  /** Makes native views, such as the keyboard and system sheets, follow the theme. */
  setNativeTheme: (theme: ThemePreference) => void;
  hideLaunchScreen: () => void;
  playHapticTick: () => void;
  openUrl: (url: string) => Promise<void>;
  openSystemSettings: () => Promise<void>;
  HardwareInputView: ComponentType<HardwareInputViewProps>;
  /** Detects a pull down on a list. */
  RefreshControl: ComponentType<RefreshControlProps>;
}
