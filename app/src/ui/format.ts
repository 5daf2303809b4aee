import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
  millisecondsInSecond,
} from 'date-fns/constants';

const durationUnits = [
  { suffix: 'd', unitMs: millisecondsInDay, modulus: Infinity },
  { suffix: 'h', unitMs: millisecondsInHour, modulus: 24 },
  { suffix: 'm', unitMs: millisecondsInMinute, modulus: 60 },
  { suffix: 's', unitMs: millisecondsInSecond, modulus: 60 },
];

/** The largest unit and the next: "45s", "2m 5s", "3h", "12d 4h". */
export function formatDuration(durationMs: number): string {
  const parts = durationUnits
    .filter(({ unitMs }) => durationMs >= unitMs)
    .slice(0, 2)
    .map(({ suffix, unitMs, modulus }) => ({ suffix, count: Math.floor(durationMs / unitMs) % modulus }))
    .filter(({ count }) => count > 0);
  return parts.map(({ count, suffix }) => `${count}${suffix}`).join(' ') || '0s';
}

const byteUnits = ['B', 'KB', 'MB', 'GB', 'TB', 'PB'];

/** "512 B", "1.5 KB", "238 GB", in multiples of 1,024 as Windows reports them. */
export function formatBytes(byteCount: number): string {
  let amount = byteCount;
  let unitIndex = 0;
  while (Math.round(amount) >= 1024 && unitIndex < byteUnits.length - 1) {
    amount /= 1024;
    unitIndex += 1;
  }
  return `${Number(amount.toFixed(amount < 100 ? 1 : 0))} ${byteUnits[unitIndex]}`;
}

/** "91%" */
export function formatPercent(percent: number): string {
  return `${Math.round(percent)}%`;
}

const numberFormat = new Intl.NumberFormat('en-US');

/** "12,480" */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** "1 device", "1,200 devices" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
