import type { Fix } from '@rotalight/core/attendance/fence';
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
  report(this: void, error: unknown): void;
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

/** Everything that the app asks of the phone. */
export type Device = {
  storage: Storage;
  keychain: Keychain;
  connectivity: Connectivity;
  location: Location;
  system: System;
  crashReporter: CrashReporter;
  DatePicker: ComponentType<DatePickerProps>;
};
