import type { PlatformScripts } from './PlatformScripts';

// The network diagnostic contacts only the device's own default gateway. A gateway that ignores pings is a
// finding, so the script still exits with 0.

const pingGateway = `
echo; echo '== Default gateway =='
if [ -z "$gateway" ]; then
  echo 'There is no default gateway.'
else
  ping -c 4 "$gateway" || echo "The gateway $gateway did not answer."
fi`;

export const diagnoseNetworkScripts: PlatformScripts = {
  windows: `
'== Addresses =='
Get-NetIPAddress | Format-Table InterfaceAlias, IPAddress, PrefixLength -AutoSize
'== DNS servers =='
Get-DnsClientServerAddress | Where-Object ServerAddresses | Format-Table InterfaceAlias, ServerAddresses -AutoSize
'== Default gateway =='
$route = Get-NetRoute -DestinationPrefix 0.0.0.0/0 -ErrorAction SilentlyContinue |
  Sort-Object { $_.RouteMetric + $_.InterfaceMetric } | Select-Object -First 1
if ($route) { ping.exe -n 4 $route.NextHop } else { 'There is no default gateway.' }
exit 0`,
  macos: `
echo '== Addresses =='; ifconfig -u | grep -E '^[a-z]|inet|status'
echo; echo '== Routes =='; netstat -rn -f inet
echo; echo '== DNS servers =='; scutil --dns | grep nameserver | sort -u
gateway=$(route -n get default 2>/dev/null | awk '$1 == "gateway:" { print $2 }')
${pingGateway}`,
  linux: `
echo '== Addresses =='; ip -brief address 2>/dev/null || ip address
echo; echo '== Routes =='; ip route
echo; echo '== DNS servers =='; grep -hs '^nameserver' /etc/resolv.conf /run/systemd/resolve/resolv.conf
gateway=$(ip route | awk '$1 == "default" && $2 == "via" { print $3; exit }')
${pingGateway}`,
};

/** Prints the 15 largest directories of the `du -k` listing on stdin. */
const printLargestDirectories = String.raw`sort -rn | awk -F '\t' 'NR <= 15 { printf "%8.1f GB  %s\n", $1 / 1048576, $2 }'`;

// Directory sizes are limited to the usual causes of a full disk, because a whole volume can take hours.
export const diagnoseDiskScripts: PlatformScripts = {
  windows: String.raw`
'== Volumes =='
Get-CimInstance Win32_LogicalDisk -Filter 'DriveType = 3' | ForEach-Object {
  '{0} {1:N1} GB free of {2:N1} GB' -f $_.DeviceID, ($_.FreeSpace / 1GB), ($_.Size / 1GB)
}
''; '== Disks =='
Get-CimInstance Win32_DiskDrive | ForEach-Object { '{0}: {1}' -f $_.Model, $_.Status }
''; '== Temporary files, updates and logs =='
$directories = 'Temp', 'Logs', 'SoftwareDistribution\Download' | ForEach-Object { Join-Path $env:SystemRoot $_ }
foreach ($directory in $directories + (Join-Path $env:SystemDrive '$Recycle.Bin')) {
  $files = Get-ChildItem -LiteralPath $directory -Recurse -File -Force -ErrorAction SilentlyContinue
  '{0,8:N1} GB  {1}' -f (($files | Measure-Object Length -Sum).Sum / 1GB), $directory
}
exit 0`,
  macos: `
echo '== Volumes =='; df -Hl
echo; echo '== Startup disk =='; diskutil info / | grep -E 'SMART|File System|Read-Only'
echo; echo '== Largest cache and log directories =='
du -xk -d 1 /private/var/log /private/tmp /Library/Caches /Library/Logs 2>/dev/null | ${printLargestDirectories}`,
  linux: `
echo '== Volumes =='; df -hl -x tmpfs -x devtmpfs -x squashfs 2>/dev/null || df -h
echo; echo '== Inodes =='; df -il -x tmpfs -x devtmpfs -x squashfs 2>/dev/null || df -i
echo; echo '== Largest directories in /var and /tmp =='
du -xk -d 2 /var /tmp 2>/dev/null | ${printLargestDirectories}`,
};
