/** Names come from phones, devices and MeshCentral users, and must not control the operator's terminal. */
function replaceControlCharacters(text: string): string {
  return text.replace(/\p{Cc}/gu, ' ');
}

export function printLine(text: string): void {
  console.log(replaceControlCharacters(text));
}

/** Also makes the command exit with code 1. */
export function printError(message: string): void {
  console.error(`error: ${message.split('\n').map(replaceControlCharacters).join('\n')}`);
  process.exitCode = 1;
}

export function printTable(rows: string[][]): void {
  const widths = rows[0]?.map((_cell, index) => Math.max(...rows.map((row) => row[index]?.length ?? 0)));
  for (const row of rows) {
    printLine(
      row
        .map((cell, index) => cell.padEnd(widths?.[index] ?? 0))
        .join('  ')
        .trimEnd(),
    );
  }
}

export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
