import type { Volume } from '@handrail/contract';
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { profilesByKind } from './catalog/deviceKinds';
import { getNoise, getSmoothNoise } from './noise';
import { hasFault, type SimulatedDevice } from './SimulatedDevice';

interface SimulatedHealth {
  cpuPct: number;
  ramPct: number;
  volumes: Volume[];
}

/** A disk fault fills the device's last volume over this time, down to `exhaustedFreeFraction`. */
export const diskFillDurationMs = 5 * millisecondsInDay;
const exhaustedFreeFraction = 0.03;

/** From 0 at night to 1 at 13:00 UTC. */
function getDaytimeLoad(time: Date): number {
  const hour = (time.getTime() % millisecondsInDay) / millisecondsInHour;
  return Math.max(0, Math.cos(((hour - 13) / 12) * Math.PI));
}

function computeVolumes(device: SimulatedDevice, time: Date): Volume[] {
  const { seed, fault } = device;
  const faultAgeMs = fault && hasFault(device, 'disk', time) ? time.getTime() - fault.startTime : 0;
  const sizes = Object.entries(profilesByKind[device.kind].volumeSizesGiB);
  return sizes.map(([name, sizeGiB], index) => {
    const drift = getSmoothNoise(seed, 'disk', time.getTime() / millisecondsInDay);
    const usualFraction = 0.3 + 0.45 * getNoise(seed, name) + 0.03 * drift;
    const fillProgress = index === sizes.length - 1 ? Math.min(1, faultAgeMs / diskFillDurationMs) : 0;
    const freeFraction = usualFraction + (exhaustedFreeFraction - usualFraction) * fillProgress;
    const totalBytes = sizeGiB * 2 ** 30;
    return { name, totalBytes, freeBytes: Math.round(totalBytes * freeFraction) };
  });
}

/** A pure function, so it also gives past readings. Without a fault, CPU and RAM stay below 75%. */
export function computeHealth(device: SimulatedDevice, time: Date): SimulatedHealth {
  const { seed } = device;
  const minutes = time.getTime() / millisecondsInMinute;
  const load = getDaytimeLoad(time);
  const burst = getSmoothNoise(seed, 'burst', minutes / 2);
  const trend = getSmoothNoise(seed, 'trend', minutes / 90);
  const usualCpuPct = 2 + 10 * getNoise(seed, 'cpu') + 22 * load + 14 * trend + 18 * burst ** 2;
  const usualRamPct = 28 + 20 * getNoise(seed, 'ram') + 14 * load + 8 * trend + 3 * burst;
  return {
    cpuPct: Math.round(hasFault(device, 'cpu', time) ? 91 + 3 * burst : usualCpuPct),
    ramPct: Math.round(hasFault(device, 'ram', time) ? 92 + 2 * trend : usualRamPct),
    volumes: computeVolumes(device, time),
  };
}
