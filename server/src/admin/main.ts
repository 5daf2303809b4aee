import { loadEnvironmentFile } from '../settings';
import { describeError } from '../startup/errors';
import { printError } from './output';
import { createProgram } from './program';

// A reader such as `head` closes the pipe once it has enough.
process.stdout.on('error', ({ code }: NodeJS.ErrnoException) => process.exit(code === 'EPIPE' ? 0 : 1));

try {
  loadEnvironmentFile();
  await createProgram().parseAsync();
} catch (error) {
  printError(describeError(error));
}
