import { minBy } from 'es-toolkit';
import { z } from 'zod';
import { optionalPercentage, quantity } from './fields';

export const utilizationSchema = z.object({
  cpu: z.object({ total: optionalPercentage }).catch({ total: null }),
  memory: z
    .union([
      z.object({ MemUsed: quantity, MemFree: quantity }),
      z.object({ percentConsumed: optionalPercentage }),
    ])
    .catch({ percentConsumed: null }),
});

const memoryUnits = [1024 ** 2, 1024 ** 3];

/**
 * The macOS agent parses "15G used, 300M unused" as 15 and 300, which makes its own percentage wrong.
 * The units are recovered by choosing the pair whose sum is closest to the installed memory.
 */
export function computeMacosRamPct(
  memory: { MemUsed: number; MemFree: number },
  installedBytes: number | null,
): number | null {
  if (installedBytes === null) return null;
  const candidates = memoryUnits.flatMap((usedUnit) =>
    memoryUnits.map((freeUnit) => ({ used: memory.MemUsed * usedUnit, free: memory.MemFree * freeUnit })),
  );
  const closest = minBy(candidates, ({ used, free }) => Math.abs(used + free - installedBytes));
  return optionalPercentage.parse(closest && (100 * closest.used) / (closest.used + closest.free));
}
