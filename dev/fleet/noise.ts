/** A number in [0, 1) that depends only on the arguments. `channel` separates the uses of one seed. */
export function getNoise(seed: number, channel: string, index = 0): number {
  let hash = mixBits(mixBits(seed) + index);
  for (let offset = 0; offset < channel.length; offset++) hash = mixBits(hash + channel.charCodeAt(offset));
  return hash / 2 ** 32;
}

function mixBits(value: number): number {
  const first = Math.imul(value ^ (value >>> 16), 0x7feb352d);
  const second = Math.imul(first ^ (first >>> 15), 0x846ca68b);
  return (second ^ (second >>> 16)) >>> 0;
}

/** Continuous in `position`: interpolates between the noise at the two nearest integers. */
export function getSmoothNoise(seed: number, channel: string, position: number): number {
  const index = Math.floor(position);
  const weight = position - index;
  return getNoise(seed, channel, index) * (1 - weight) + getNoise(seed, channel, index + 1) * weight;
}

/** An integer from `min` to `max`, both included. */
export function pickInteger(seed: number, channel: string, min: number, max: number): number {
  return min + Math.floor(getNoise(seed, channel) * (max - min + 1));
}

export function pickItem<Item>(seed: number, channel: string, items: readonly Item[]): Item {
  const item = items[pickInteger(seed, channel, 0, items.length - 1)];
  if (item === undefined) throw new Error(`items is empty for channel "${channel}"`);
  return item;
}
