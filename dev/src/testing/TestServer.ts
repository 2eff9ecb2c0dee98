import type { Agency, NewAgency } from '@rotalight/core/agency/schemas';
import type { SignIn } from '@rotalight/core/auth/schemas';
import type { Mail } from '@rotalight/server/config/mailer';

/** What a test can do to a server besides calling it. */
export type ServerControls = {
  /** The clock stands still wherever it is put. */
  setTime(instant: string): Promise<void>;
  passMinutes(minutes: number): Promise<void>;
  /** Resolves after a whole safety sweep, so a test can show what it didn't do. */
  sweep(): Promise<void>;
  /** Oldest first. */
  mailsTo(address: string): Promise<Mail[]>;
  setMailDown(isDown: boolean): Promise<void>;
  /** What the server has logged as errors during this test. */
  errors(): Promise<string[]>;
  createAgency(details: NewAgency): Promise<Agency>;
  /** For a file with more people than one network address may ask codes for. */
  signInWithoutCode(email: string): Promise<SignIn>;
  query(statement: string, values?: unknown[]): Promise<unknown[]>;
  /** Starts one more server on the same database, for this test. Gives its address. */
  startAnother(): Promise<string>;
  /** Undoes what a test did to the clock, the mail and the servers. */
  reset(): Promise<void>;
  stop(): Promise<void>;
};

export type TestServer = ServerControls & { url: string; filesFolder: string };
