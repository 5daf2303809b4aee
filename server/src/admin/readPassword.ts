import { text } from 'node:stream/consumers';
import { newPasswordSchema } from '@handrail/contract';

function validatePassword(password: string): true | string {
  return newPasswordSchema.safeParse(password).error?.issues[0]?.message ?? true;
}

async function promptForPassword(): Promise<string> {
  const { default: prompt } = await import('@inquirer/password');
  const password = await prompt({ message: 'Password:', mask: true, validate: validatePassword });
  const repetition = await prompt({ message: 'Repeat it:', mask: true });
  if (repetition !== password) throw new Error('The passwords differ');
  return password;
}

/** A password is never an argument, which the shell's history and the process list would show. */
export async function readPassword(): Promise<string> {
  if (process.stdin.isTTY) return promptForPassword();

  const [password = ''] = (await text(process.stdin)).split(/\r?\n/);
  const result = validatePassword(password);
  if (result !== true) throw new Error(`The password on standard input is not valid: ${result}`);
  return password;
}
