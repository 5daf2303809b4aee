import type { PlatformScripts } from './PlatformScripts';

// MeshCentral's own `poweraction` is the raw reboot system call on Linux, which stops no service first.
// On Windows, the five-second delay lets the exit code arrive before the agent stops.

export const rebootScripts: PlatformScripts = {
  windows: 'shutdown.exe /r /t 5 /d p:0:0',
  macos: 'shutdown -r now',
  linux: 'if [ -d /run/systemd/system ]; then systemctl reboot; else reboot; fi',
};

export const shutdownScripts: PlatformScripts = {
  windows: 'shutdown.exe /s /t 5 /d p:0:0',
  macos: 'shutdown -h now',
  linux: 'if [ -d /run/systemd/system ]; then systemctl poweroff; else poweroff; fi',
};

export const flushDnsScripts: PlatformScripts = {
  windows: `
Clear-DnsClientCache -ErrorAction Stop
'Flushed the DNS cache.'`,
  macos: `dscacheutil -flushcache && killall -HUP mDNSResponder && echo 'Flushed the DNS cache.'`,
  linux: `
set -e
caches=
if [ -d /run/systemd/resolve ]; then resolvectl flush-caches; caches="$caches systemd-resolved"; fi
if pgrep -x nscd >/dev/null; then nscd --invalidate=hosts; caches="$caches nscd"; fi
if pgrep -x dnsmasq >/dev/null; then pkill -HUP -x dnsmasq; caches="$caches dnsmasq"; fi
if [ -n "$caches" ]; then
  echo "Flushed the DNS cache of:$caches"
else
  echo 'Nothing to flush: systemd-resolved, nscd and dnsmasq are not running.'
fi`,
};
