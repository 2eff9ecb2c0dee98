import type { Fence, Fix } from '@rotalight/core/attendance/fence';
import type { ComponentType } from 'react';

export type Storage = {
  get(key: string): Promise<string | null>;
  /** Every stored value whose key starts with the prefix, by key. */
  getUnder(prefix: string): Promise<Record<string, string>>;
  /** Rejects when the phone's disk is full. */
  set(key: string, value: string): Promise<void>;
  remove(keys: string[]): Promise<void>;
};

export type Keychain = {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
};

export type Connectivity = {
  /** Tells the listener the state now and on each change. Returns its stop. */
  watch(listener: (isOnline: boolean) => void): () => void;
};

export type Location = {
  /** Asks the worker if they haven't been asked before. */
  requestPermission(): Promise<boolean>;
  /** A fresh position, or null when the phone can't find one in time. */
  getFix(): Promise<Fix | null>;
};

export type System = {
  now(): Date;
  timeZone(): string;
  /** Tells the listener when the app comes to the front or leaves it. */
  watchForeground(listener: (isInFront: boolean) => void): () => void;
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
};

export type CrashReporter = {
  /** Never throws. */
  report: (error: unknown) => void;
};

/** Shown for as long as it is mounted. Values are `YYYY-MM-DD` or `HH:mm`. */
export type DatePickerProps = {
  mode: 'date' | 'time';
  value: string;
  earliest?: string;
  latest?: string;
  title: string;
  doneLabel: string;
  cancelLabel: string;
  onPick: (value: string) => void;
  onCancel: () => void;
};

/** Fills its parent with the camera's view, for as long as it is mounted. */
export type QrScannerProps = {
  isTorchOn: boolean;
  /** Called again and again while a code stays in view. */
  onScan: (code: string) => void;
  onError: (error: unknown) => void;
};

export type Camera = {
  /** Asks the worker if they haven't been asked before. */
  requestPermission(): Promise<boolean>;
  QrScanner: ComponentType<QrScannerProps>;
};

/** A picked file lies in a temporary folder until it is kept. */
export type PickResult =
  | { status: 'picked'; uri: string; name: string }
  | { status: 'cancelled' }
  | { status: 'denied' };

export type DownloadRequest = {
  url: string;
  headers: Record<string, string>;
  /** With its extension. A later download of the same name replaces it. */
  fileName: string;
};

export type Files = {
  takePhoto(): Promise<PickResult>;
  choosePhoto(): Promise<PickResult>;
  choosePdf(): Promise<PickResult>;
  /**
   * The uri of a smaller, upright JPEG with no metadata. Rejects when the phone
   * can't decode the image.
   */
  shrinkImage(uri: string): Promise<string>;
  /** What a picker says of a file's type and size can't be trusted. */
  inspect(uri: string): Promise<{ firstBytes: Uint8Array; sizeBytes: number }>;
  /**
   * Copies a file out of the temporary folders, under a name that no other kept
   * file has. Store the relative path that it returns, never a uri: the app's
   * folder moves between updates. Rejects when the phone's disk is full.
   */
  keep(uri: string, fileName: string): Promise<string>;
  uriOf(keptPath: string): string;
  /** Does nothing when the file has already gone. */
  remove(keptPath: string): Promise<void>;
  /** What to append to a `FormData` to upload a kept file. */
  toFormPart(keptPath: string, mime: string): Parameters<FormData['append']>[1];
  /** `uri` is null unless the status is 200. Rejects when the network fails. */
  download(
    request: DownloadRequest,
  ): Promise<{ status: number; uri: string | null }>;
  clearDownloads(): Promise<void>;
};

/** Fills its parent with a PDF that is already on the phone. */
export type PdfViewProps = {
  uri: string;
  title: string;
  onError: (error: unknown) => void;
};

/** Printing and sharing take a downloaded PDF, and resolve when cancelled too. */
export type Documents = {
  PdfView: ComponentType<PdfViewProps>;
  print(uri: string, title: string): Promise<void>;
  share(uri: string, title: string): Promise<void>;
};

/** A kind of notification, which Android lets the worker silence by its name. */
type NotificationChannel = {
  id: string;
  name: string;
  /** Fills the screen and rings on, as far as the platform allows. */
  isUrgent: boolean;
};

export type NotificationData = Record<string, string>;

export type LocalNotification = {
  /** Replaces any other with the same id. */
  id: string;
  title: string;
  body: string;
  channel: NotificationChannel;
  data: NotificationData;
};

/** The last two are Android's, and always true on iOS. */
export type NotificationPermissions = {
  notifications: boolean;
  exactAlarms: boolean;
  fullScreen: boolean;
};

export type Notifications = {
  /** Asks the worker if they haven't been asked before. */
  requestPermission(): Promise<boolean>;
  getPermissions(): Promise<NotificationPermissions>;
  openSetting(permission: keyof NotificationPermissions): Promise<void>;
  show(notification: LocalNotification): Promise<void>;
  /**
   * Rings with the app closed, or at once if the instant has passed. Android
   * holds no more than 50.
   */
  schedule(notification: LocalNotification, at: Date): Promise<void>;
  getScheduledIds(): Promise<string[]>;
  /** Removes them whether they are waiting or already showing. */
  cancel(ids: string[]): Promise<void>;
  cancelAll(): Promise<void>;
  /**
   * Tells the listener of each notification that the worker opens. The one that
   * launched the app goes once, to the first listeners. Returns its stop.
   */
  onOpen(listener: (data: NotificationData) => void): () => void;
  /**
   * Lets Android show the app on a locked phone until the returned stop is
   * called. Only for a screen with nothing private on it, or reachable from it.
   */
  showOverLockScreen(): () => void;
};

/** Fills its parent with a still map of the site and its fence. */
export type SiteMapProps = {
  fence: Fence;
  /** The build has no map token, or the tiles didn't load. */
  onUnavailable: () => void;
};

/** WebAuthn's JSON. The fields that aren't named here are passed on as well. */
export type PasskeyCreationOptions = {
  challenge: string;
  rp: { id: string; name: string };
  user: { id: string; name: string; displayName: string };
  pubKeyCredParams: { type: 'public-key'; alg: number }[];
};
export type PasskeyRequestOptions = { challenge: string; rpId: string };
export type PasskeyCredential = { id: string; response: object };

/** A call gives null when the worker cancels, and rejects when it fails. */
export type Passkeys = {
  isSupported(): boolean;
  create(options: PasskeyCreationOptions): Promise<PasskeyCredential | null>;
  get(options: PasskeyRequestOptions): Promise<PasskeyCredential | null>;
};

/** Everything that the app asks of the phone. */
export type Device = {
  storage: Storage;
  keychain: Keychain;
  connectivity: Connectivity;
  location: Location;
  system: System;
  crashReporter: CrashReporter;
  DatePicker: ComponentType<DatePickerProps>;
  camera: Camera;
  files: Files;
  documents: Documents;
  notifications: Notifications;
  map: { SiteMap: ComponentType<SiteMapProps> };
  passkeys: Passkeys;
  /** Opens the share sheet. Resolves when cancelled too. */
  shareText: (text: string) => Promise<void>;
};
