import {
  classifyReading,
  defaultThresholds,
  endpoints,
  fieldsByMetric,
  metrics,
  recordSchemas,
  type RecordKind,
  type RecordsByKind,
} from '@handrail/contract';
import { millisecondsInDay } from 'date-fns/constants';
import { buildDemoData } from './buildDemoData';

const nowMs = Date.parse('2031-03-02T09:14:00Z');
const data = buildDemoData(nowMs);

function listRecords<Kind extends RecordKind>(kind: Kind) {
  return data.records
    .filter((entry) => entry.kind === kind)
    .map(({ record }) => record as RecordsByKind[Kind]);
}

function listTimes(demoData: typeof data) {
  return JSON.stringify(demoData)
    .match(/\d{4}-\d\d-\d\d(T[\d:.]+Z)?/g)!
    .map(Date.parse);
}

test('every record parses unchanged with the schema of its kind', () => {
  for (const { kind, record } of data.records) expect(recordSchemas[kind].parse(record)).toEqual(record);
});

test('every response parses unchanged with the schema of its endpoint', () => {
  for (const { endpointName, body } of data.responses) {
    expect(endpoints[endpointName].response.parse(body)).toEqual(body);
  }
});

test('no timestamp is in the future', () => {
  expect(Math.max(...listTimes(data))).toBe(nowMs);
});

test('every date moves with the current time', () => {
  const offsetMs = 400 * millisecondsInDay;
  expect(listTimes(buildDemoData(nowMs + offsetMs))).toEqual(
    listTimes(data).map((timeMs) => timeMs + offsetMs),
  );
});

test.each(metrics)('the %s readings that are past a threshold are those with a live alert', (metric) => {
  const findings = listRecords('device').flatMap((device) => {
    const severity = classifyReading(metric, device[fieldsByMetric[metric]]!, defaultThresholds);
    return severity ? [{ deviceId: device.id, severity }] : [];
  });

  expect(findings).toHaveLength(1);
  expect(
    listRecords('alert').filter(({ cause, state }) => cause === metric && state !== 'resolved'),
  ).toMatchObject(findings);
});

test('an alert and its ticket link to each other', () => {
  const alert = listRecords('alert').find(({ ticketId }) => ticketId)!;
  const ticket = listRecords('ticket').find(({ id }) => id === alert.ticketId);

  expect(ticket).toMatchObject({ alertId: alert.id, deviceId: alert.deviceId });
});
