import { runCommand } from '@rotalight/server/commands/runCommand';
import { ensureDevDatabase } from './devDatabase';

// Runs before the watchers start, because they would outlive this failure.
runCommand(ensureDevDatabase);
