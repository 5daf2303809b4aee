import { randomBytes } from 'node:crypto';
import { encodeUpload, type Script, type TerminalEvent, type TerminalProtocol } from './TerminalProtocol';

// With echo and output processing off, a pseudo-terminal passes bytes unchanged, so output is not encoded. The
// device reports its status with a marker: a record separator, a nonce, and "rdy" or a three-digit exit code.

const recordSeparator = '\x1e';
const readyStatus = 'rdy';
const statusLength = 3;

/** A terminal's input buffer holds 4096 bytes on Linux and 1024 on macOS. */
const optionsByPlatform = {
  linux: { linesPerChunk: 20, decodeFlag: '-d' },
  macos: { linesPerChunk: 4, decodeFlag: '-D' },
};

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
    [ $# = 0 ] || export "$@"
    # The agent ignores SIGPIPE, which a shell cannot undo. GNU env can.
    set -- env --default-signal=PIPE
    "$@" true 2>/dev/null || set --
    exec "$@" "$0" /dev/fd/3 3<&0 </dev/null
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
  const { linesPerChunk, decodeFlag } = optionsByPlatform[platform];
  const source = script.source.replaceAll('\r\n', '\n');
  const bootstrap = [
    `nonce=${nonce}`,
    `report_ready() { printf "\\036%s${readyStatus}" $nonce >&2; }`,
    'read_lines() { while read -r line; do case $line in .) break;; "?") report_ready;; *) printf %s "$line";; esac; done; }',
    `read_block() { read_lines | base64 ${decodeFlag}; }`,
    // Input stays line-buffered: bash's `read` discards what one read of a terminal returns beyond a line.
    'stty -echo -opost',
    'report_ready',
    'eval "$(read_block)"',
  ].join('; ');
  return {
    // The agent kills its own shell when the relay closes, so the runner is a child that survives to clean up.
    // The script's shell becomes $0. The agent sets no HOME.
    bootstrapInput: ` unset HISTFILE; HOME=~ /bin/sh -c '${bootstrap}' ${script.shell}; exit\n`,
    uploadChunks: encodeUpload(runner, { ...script, source }, { linesPerChunk, lineEnding: '\n' }),
    cancelInput: 'cancel\n',
    decodeOutput: createMarkerDecoder(recordSeparator + nonce),
  };
}

function createMarkerDecoder(marker: string): TerminalProtocol['decodeOutput'] {
  let hasSeenMarker = false;
  // Latin-1 maps each byte to one character.
  let pending = '';

  return (chunk) => {
    const events: TerminalEvent[] = [];
    pending += chunk.toString('latin1');
    for (;;) {
      const markerIndex = findMarkerStart(pending, marker);
      // What precedes the first marker is the shell's prompt and the echo of the bootstrap command.
      if (hasSeenMarker && markerIndex > 0) {
        events.push({ type: 'output', bytes: Buffer.from(pending.slice(0, markerIndex), 'latin1') });
      }
      pending = pending.slice(markerIndex);
      const status = pending.slice(marker.length, marker.length + statusLength);
      if (status.length < statusLength) return events;

      hasSeenMarker = true;
      pending = pending.slice(marker.length + statusLength);
      if (status === readyStatus) events.push({ type: 'ready' });
      else events.push({ type: 'reply', input: 'done\n' }, { type: 'exit', exitCode: Number(status) });
    }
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
