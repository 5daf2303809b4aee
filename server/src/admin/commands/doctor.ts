import type { AdminContext } from '../context';
import { checkDevice } from '../doctor/checkDevice';
import { checkServices } from '../doctor/checkServices';
import { formatCount, printLine } from '../output';

export async function runDoctor(context: AdminContext, { device }: { device?: string }): Promise<void> {
  const results = device === undefined ? await checkServices(context) : await checkDevice(context, device);
  for (const { check, passed, detail } of results) {
    const [observation, ...adviceLines] = detail.split('\n');
    printLine(`${passed ? 'ok  ' : 'FAIL'}  ${check}: ${observation}`);
    for (const line of adviceLines) printLine(`      ${line}`);
  }

  const failureCount = results.filter(({ passed }) => !passed).length;
  if (failureCount > 0) throw new Error(`${formatCount(failureCount, 'check')} failed`);
}
