import { randomBytes } from 'node:crypto';
import { encodeUpload, type Script, type TerminalEvent, type TerminalProtocol } from './TerminalProtocol';

// A pseudo-terminal in raw mode neither echoes, wraps nor repaints, so output crosses it unencoded between two
// markers: RS nonce "ready", and RS nonce and a three-digit exit code.

const recordSeparator = '\x1e';
const exitCodeLength = 3;

const runner = `
script=$(read_block)
while :; do
  # The dot keeps trailing newlines, which command substitution strips.
  assignment=$(read_block; echo .)
  case $assignment in .) exit ;; run.) break ;; esac
  set -- "$@" "\${assignment%.}"
done

run_script() {
  printf '%s\\n' "$script" | (
    # A read from /dev/tty fails instead of stopping the job.
    trap '' TTIN
    for assignment; do export "$assignment"; done
    exec "$0" /dev/fd/3 3<&0 </dev/null
  ) 2>&1
  printf '\\036%s%03d' "$nonce" $?
}

list_tree() {
  echo "$1"
  for child in $(pgrep -P "$1"); do list_tree "$child"; done
}

cd /
export PATH="$PATH:/usr/local/sbin:/usr/local/bin:/usr/sbin:/sbin"
trap : HUP
# Job control gives the script its own process group. The pipe hides the terminal from it, and the second
# cat drains the output of a daemon that outlives the terminal.
set -m
(set +m; run_script "$@" | { cat; cat >/dev/null; }) 2>/dev/null &
job=$!
set +m

# End of input means that the relay closed, which cancels too.
read -r instruction
[ "$instruction" = done ] && exit
targets="-$job $(list_tree "$job")"
kill -s TERM -- $targets
sleep 1
kill -s KILL -- $targets
`;

export function createPosixProtocol(script: Script, platform: 'linux' | 'macos'): TerminalProtocol {
  const nonce = randomBytes(12).toString('hex');
  const decodeFlag = platform === 'macos' ? '-D' : '-d';
  const bootstrap = [
    `nonce=${nonce}`,
    `read_block() { while read -r line && [ "$line" != . ]; do printf %s "$line"; done | base64 ${decodeFlag}; }`,
    'stty raw -echo',
    'printf "\\036%sready" $nonce',
    'eval "$(read_block)"',
  ].join('; ');
  return {
    // The agent kills its own shell when the relay closes, so the runner is a child that survives to clean up.
    // The script's shell becomes $0. The agent sets no HOME.
    bootstrapInput: ` unset HISTFILE; HOME=~ /bin/sh -c '${bootstrap}' ${script.shell}; exit\n`,
    uploadInput: encodeUpload(runner, { ...script, source: script.source.replaceAll('\r\n', '\n') }, '\n'),
    cancelInput: 'cancel\n',
    decodeOutput: createMarkerDecoder(recordSeparator + nonce),
  };
}

function createMarkerDecoder(marker: string): TerminalProtocol['decodeOutput'] {
  const readyMarker = `${marker}ready`;
  let isReady = false;
  // Latin-1 maps each byte to one character.
  let pending = '';

  return (chunk) => {
    const events: TerminalEvent[] = [];
    pending += chunk.toString('latin1');
    if (!isReady) {
      const readyIndex = pending.indexOf(readyMarker);
      isReady = readyIndex !== -1;
      pending = pending.slice(isReady ? readyIndex + readyMarker.length : -readyMarker.length);
      if (!isReady) return events;
      events.push({ type: 'ready' });
    }
    const outputLength = findMarkerStart(pending, marker);
    if (outputLength > 0)
      events.push({ type: 'output', bytes: Buffer.from(pending.slice(0, outputLength), 'latin1') });
    pending = pending.slice(outputLength);

    const exitCode = pending.slice(marker.length, marker.length + exitCodeLength);
    if (exitCode.length === exitCodeLength) {
      events.push({ type: 'reply', input: 'done\n' }, { type: 'exit', exitCode: Number(exitCode) });
    }
    return events;
  };
}

/** The index of `marker`, or of a beginning of it at the end of `text`. Otherwise the length of `text`. */
function findMarkerStart(text: string, marker: string): number {
  const index = text.indexOf(marker);
  if (index !== -1) return index;
  const separatorIndex = text.lastIndexOf(recordSeparator);
  return separatorIndex !== -1 && marker.startsWith(text.slice(separatorIndex))
    ? separatorIndex
    : text.length;
}
