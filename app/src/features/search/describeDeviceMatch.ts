import { foldText, parseSearchQuery, type Device } from '@handrail/contract';

/** Row props that show why a device matched, when the match is in a field that its row does not display. */
export function describeDeviceMatch(device: Device, query: string): { subtitle?: string } {
  const displayedText = `${foldText(device.name)}\n${foldText(device.customerName)}`;
  const words = parseSearchQuery('device', query).words.filter((word) => !displayedText.includes(word));
  const labelledValues = [
    ['User', device.signedInUser],
    ['IP', device.ipAddress],
    ['Serial', device.serialNumber],
    ['Remote ID', device.remoteId],
  ];
  const matches = labelledValues
    .filter(([, value]) => words.some((word) => foldText(value ?? '').includes(word)))
    .map((labelAndValue) => labelAndValue.join(' '));
  return matches.length > 0 ? { subtitle: [...matches, device.customerName].join(' · ') } : {};
}
