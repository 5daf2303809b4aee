import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createPosixProtocol } from './posixProtocol';
import type { TerminalProtocol } from './TerminalProtocol';
import { createWindowsProtocol } from './windowsProtocol';

const script = { source: 'x'.repeat(50_000), parameters: { TOKEN: 'secret' } };
const createPosix = (platform: 'linux' | 'macos' = 'linux') =>
  createPosixProtocol({ shell: 'sh', ...script }, platform);
const createWindows = () => createWindowsProtocol({ shell: 'powershell', ...script });
const chunkSize = fc.integer({ min: 1, max: 200 });

function decodeInChunks(protocol: TerminalProtocol, stream: string, size: number) {
  const events = stream
    .match(new RegExp(`.{1,${size}}`, 'gs'))!
    .flatMap((chunk) => protocol.decodeOutput(Buffer.from(chunk, 'latin1')));
  return {
    output: events.map((event) => (event.type === 'output' ? event.bytes.toString('latin1') : '')).join(''),
    exitCodes: events.flatMap((event) => (event.type === 'exit' ? [event.exitCode] : [])),
  };
}

function encodeFrame(sequence: number, type: string, data: string) {
  return `<${sequence}:${type}:${data}:${data.length}:${sequence}>`;
}

test('POSIX output and exit code survive the echo and any chunking', () => {
  const bytes = fc.string({
    unit: fc.constantFrom('\x1e', '\0', '\xff', '\r', '\n', 'rdy', '000'),
    size: 'medium',
  });
  fc.assert(
    fc.property(bytes, chunkSize, (output, size) => {
      const protocol = createPosix();
      const marker = `\x1e${/nonce=(\w+)/.exec(protocol.bootstrapInput)![1]}`;
      const stream = `$ ${protocol.bootstrapInput}${marker}rdy${marker}rdy${output}${marker}042`;
      expect(decodeInChunks(protocol, stream, size)).toEqual({ output, exitCodes: [42] });
    }),
    { seed: 1 },
  );
});

test.each([
  ['macos', 1024],
  ['linux', 4096],
] as const)('no input on %s exceeds the terminal buffer of %i bytes', (platform, bufferSize) => {
  const { bootstrapInput, uploadChunks } = createPosix(platform);
  expect(Math.max(...[bootstrapInput, ...uploadChunks].map(({ length }) => length))).toBeLessThan(bufferSize);
});

/** Ways in which a Windows terminal can render one line. Each is followed by an intact repetition if it loses text. */
const renderings: ((frame: string, cutIndex: number, previousFrame: string) => string)[] = [
  (frame) => `${frame}\x1b[K\r\n`,
  (frame, cutIndex) => `${frame.slice(0, cutIndex)}\r\n${frame.slice(cutIndex)}`,
  (frame, cutIndex) =>
    `${frame.slice(0, cutIndex)}\x1b[?25h\x1b]0;C:\\Windows\\cmd.exe\x07${frame.slice(cutIndex)}`,
  (frame, cutIndex) => `${frame.slice(0, cutIndex)}\x1b[3;1H${frame}`,
  (frame, cutIndex) => `${frame.slice(0, cutIndex + 1)}\b${frame.slice(cutIndex)}\r\n${frame}`,
  (frame, cutIndex) => `${frame.slice(0, cutIndex)}${frame.slice(cutIndex + 1)}\r\n${frame}`,
  (frame, _cutIndex, previousFrame) => `${frame}\x1b[2J\x1b[H${previousFrame}   \r\n${frame}`,
];

test('Windows output and exit code survive echo, wrapping, repainting and any chunking', () => {
  const line = fc.tuple(fc.string({ minLength: 1 }), fc.constantFrom(...renderings), fc.nat(30));
  fc.assert(
    fc.property(fc.array(line, { maxLength: 15 }), chunkSize, (lines, size) => {
      const protocol = createWindows();
      const frames = lines.map(([text], index) => encodeFrame(index, 'output', btoa(text)));
      const screen = lines.map(([, render, cutIndex], index) =>
        render(frames[index]!, cutIndex, frames[index - 1] ?? ''),
      );
      const stream = `C:\\>${protocol.bootstrapInput}${screen.join('')}${encodeFrame(lines.length, 'exit', '-1073741510')}`;
      const output = lines.map(([text]) => text).join('');
      expect(decodeInChunks(protocol, stream, size)).toEqual({ output, exitCodes: [-1073741510] });
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a Windows message with a missing frame is not acknowledged', () => {
  const screen = encodeFrame(0, 'part', btoa('one')) + encodeFrame(2, 'output', btoa('three'));
  expect(createWindows().decodeOutput(Buffer.from(screen))).toEqual([
    { type: 'output', bytes: Buffer.from('one') },
  ]);
});

test.each([
  ['POSIX', createPosix],
  ['Windows', createWindows],
])('%s terminal noise is taken for neither output nor an exit code', (_name, createProtocol) => {
  const noise = fc.string({
    unit: fc.constantFrom(
      '\x1e',
      '\x1b[',
      '\xff',
      '\r\n',
      'rdy',
      '000',
      '<0:',
      'exit:',
      'output:',
      ':1>',
      '>',
    ),
    minLength: 1,
    size: 'medium',
  });
  const property = fc.property(noise, chunkSize, (stream, size) => {
    expect(decodeInChunks(createProtocol(), stream, size)).toEqual({ output: '', exitCodes: [] });
  });
  fc.assert(property, { seed: 1 });
});
