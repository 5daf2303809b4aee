import type { SoftwareItem } from '@handrail/contract';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { uniq, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { optionalText, parseRows, requiredText } from './fields';

const dateFormats = [
  'yyyyMMdd',
  'yyyy-M-d',
  'yyyy/M/d',
  'M/d/yyyy',
  'd/M/yyyy',
  'd.M.yyyy',
  // rpm and pacman, after the time of day is removed.
  'EEE MMM d yyyy',
  'EEE d MMM yyyy',
];
const timeOfDay = /[ T]\d{1,2}:\d\d(:\d\d)?( ?[A-Z]{1,5})*/;
/** Year 1 and the Unix epoch stand for "unknown". */
const minInstallYear = 1971;

/** An ISO date, or null when `text` is unknown, a placeholder, or readable as two different dates. */
function parseInstallDate(text: string): string | null {
  const dateText = text.replace(/\s+/g, ' ').replace(timeOfDay, '');
  if (/^\d{1,7}$/.test(dateText)) return null;
  const dates = dateFormats
    .map((dateFormat) => parse(dateText, dateFormat, 0))
    .filter((date) => date.getFullYear() >= minInstallYear)
    .map((date) => format(date, 'yyyy-MM-dd'));
  const [date = null, ...otherReadings] = uniq(dates);
  return otherReadings.length === 0 ? date : null;
}

const programSchema = z
  .object({
    name: requiredText,
    version: optionalText,
    publisher: optionalText,
    date: z.number().transform(String).or(optionalText).catch(null),
  })
  .transform(({ name, version, publisher, date }) => ({
    name,
    version: version ?? '',
    // Debian names the maintainer as "Team <address>".
    publisher: publisher?.replace(/ <\S+@\S+>$/, '') ?? null,
    installedAt: date && parseInstallDate(date),
  }));

/** Windows lists some programs in both the 32-bit and the 64-bit registry view. */
export function parseSoftware(rows: unknown[]): Omit<SoftwareItem, 'deviceId'>[] {
  return uniqBy(parseRows(programSchema, rows), ({ name, version }) => `${name}\0${version}`);
}
