import { roles, signInDurations } from '@handrail/contract';
import { Command, Option } from 'commander';
import {
  parseDuration,
  parseEmail,
  parseName,
  parseRole,
  parseRowCount,
  parseSwitch,
  parseTimestamp,
} from './arguments';
import type { AdminContext } from './context';

const usageExitCode = 2;

type Action<Arguments extends unknown[]> = (context: AdminContext, ...parameters: Arguments) => Promise<void>;

/** Imports a command's module only when the command runs, which keeps help and usage errors quick. */
function defineAction<Arguments extends unknown[]>(
  importAction: () => Promise<Action<Arguments>>,
): (...parameters: Arguments) => Promise<void> {
  return async (...parameters) => {
    const [runAction, { withContext }] = await Promise.all([importAction(), import('./context')]);
    await withContext((context) => runAction(context, ...parameters));
  };
}

function addAccountOptions(command: Command): Command {
  return command
    .option('--name <name>', 'the name that colleagues see', parseName)
    .option('--role <role>', roles.join(', '), parseRole)
    .option('--customers <customer...>', 'limit the account to these customers, by name or id');
}

function addPersonCommand(program: Command, name: string, description: string): Command {
  return program
    .command(name)
    .description(description)
    .argument('<email>', "the account's address", parseEmail);
}

export function createProgram(): Command {
  const program = new Command('npm run admin --')
    .description('Manages a Handrail workspace. Settings come from the environment and from .env.')
    .exitOverride(({ exitCode }) => process.exit(exitCode === 0 ? 0 : usageExitCode));

  program.commandsGroup('Accounts:');
  addAccountOptions(
    addPersonCommand(program, 'create', 'create an account; asks for its password, or reads stdin'),
  )
    .option('--link <user>', 'the MeshCentral user, by name or e-mail')
    .action(defineAction(async () => (await import('./commands/accounts')).runCreate));
  addAccountOptions(
    program.command('invite').description('e-mail a code with which a person sets a password'),
  )
    .argument('[person]', "an e-mail address, or a MeshCentral user's name")
    .option('--link <user>', 'the MeshCentral user, when their address differs or is missing')
    .addOption(new Option('--all', 'every MeshCentral user who has no account').conflicts(['name', 'link']))
    .option('--dry-run', 'only show who would be invited')
    .action(defineAction(async () => (await import('./commands/invite')).runInvite));
  program
    .command('list')
    .description('list the accounts')
    .option('--json', 'print JSON')
    .action(defineAction(async () => (await import('./commands/list')).runList));
  addPersonCommand(program, 'link', 'link an account to the MeshCentral user whose rights cap it')
    .argument('[user]', "by name or e-mail; the account's address by default")
    .action(defineAction(async () => (await import('./commands/accounts')).runLink));
  addPersonCommand(program, 'unlink', 'remove that link, so that the account sees no devices').action(
    defineAction(async () => (await import('./commands/accounts')).runUnlink),
  );
  addAccountOptions(addPersonCommand(program, 'set', "change an account's role, customers, name or address"))
    .addOption(new Option('--all-customers', 'remove the limit').conflicts('customers'))
    .option('--email <email>', 'a new address', parseEmail)
    .option('--require-code <on|off>', "the person's own sign-in code", parseSwitch)
    .action(defineAction(async () => (await import('./commands/accounts')).runSet));

  program.commandsGroup('Access:');
  addPersonCommand(program, 'reset-password', 'void the password and e-mail a code for a new one').action(
    defineAction(async () => (await import('./commands/access')).runResetPassword),
  );
  addPersonCommand(
    program,
    'set-password',
    'set a password without e-mail; asks for it, or reads stdin',
  ).action(defineAction(async () => (await import('./commands/access')).runSetPassword));
  addPersonCommand(program, 'sign-out', 'sign a person out on every phone').action(
    defineAction(async () => (await import('./commands/access')).runSignOut),
  );
  addPersonCommand(
    program,
    'disable',
    'block sign-in, end sessions and guest links, and unassign tickets',
  ).action(defineAction(async () => (await import('./commands/access')).runDisable));
  addPersonCommand(program, 'enable', 'allow a disabled account to sign in again').action(
    defineAction(async () => (await import('./commands/access')).runEnable),
  );

  program.commandsGroup('Workspace:');
  program
    .command('policy')
    .description('show or change the sign-in rules')
    .option('--require-code <on|off>', 'an e-mailed code at every sign-in', parseSwitch)
    .option('--require-lock <on|off>', "the app's biometric or passcode lock", parseSwitch)
    .option('--max-sign-in-duration <days>', signInDurations.join(', '), parseDuration)
    .action(defineAction(async () => (await import('./commands/policy')).runPolicy));
  program
    .command('audit')
    .description('list or export the audit log')
    .option('--account <email>', 'entries by or about this account', parseEmail)
    .option('--action <action>', 'such as session.create, or session for all of that kind')
    .option('--since <time>', 'from this date or time', parseTimestamp)
    .option('--before <time>', 'before this date or time', parseTimestamp)
    .option('--limit <count>', 'the number of latest entries', parseRowCount, 50)
    .addOption(new Option('--csv <file>', 'export every match; - is stdout').conflicts('limit'))
    .action(defineAction(async () => (await import('./commands/audit')).runAudit));
  program
    .command('doctor')
    .description('check PostgreSQL, MeshCentral, SMTP, IMAP and ntfy')
    .option('--device <name>', 'instead, prove readings and job output on one device')
    .action(defineAction(async () => (await import('./commands/doctor')).runDoctor));
  return program;
}
