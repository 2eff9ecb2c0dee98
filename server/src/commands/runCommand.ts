import { config } from 'dotenv';

export function describeFailure(error: unknown): string {
  // A host with several addresses fails with one error an address.
  if (error instanceof AggregateError)
    return error.errors.map(describeFailure).join('\n');
  return error instanceof Error ? error.message : String(error);
}

/** Runs an entry point with `.env` loaded. A failure ends it, in plain words. */
export function runCommand(command: () => Promise<void>): void {
  config({ quiet: true });
  command().catch((error: unknown) => {
    console.error(describeFailure(error));
    process.exit(1);
  });
}
