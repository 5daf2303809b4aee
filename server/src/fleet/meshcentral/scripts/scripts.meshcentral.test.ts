import { spawnSync } from 'node:child_process';
import { expect, test } from 'vitest';
import * as diagnostics from './diagnostics';
import * as maintenance from './maintenance';
import * as processes from './processes';
import * as rustDesk from './rustDesk';
import * as services from './services';

const scripts = Object.entries({ ...diagnostics, ...maintenance, ...processes, ...rustDesk, ...services });

test.each(scripts)('%s are valid sh on macOS and Linux', (_name, { macos, linux }) => {
  // "-n" parses without executing.
  const errors = [macos, linux].map((input) => spawnSync('sh', ['-n'], { input, encoding: 'utf8' }).stderr);
  expect(errors).toEqual(['', '']);
});
