const maxLineCount = 25;
const maxBlockLength = 2000;

/**
 * Splits `output` into list rows of several lines, without the line feed that ends each row.
 * A longer output has the same rows but the last, so rows on screen keep their place.
 */
export function splitIntoBlocks(output: string): string[] {
  const blocks: string[] = [];
  for (let offset = 0; offset < output.length;) {
    const candidate = output.slice(offset, offset + maxBlockLength);
    const block = candidate.slice(0, measureBlock(candidate));
    blocks.push(block.endsWith('\n') ? block.slice(0, -1) : block);
    offset += block.length;
  }
  return blocks;
}

function measureBlock(candidate: string): number {
  let length = 0;
  for (let lineCount = 0; lineCount < maxLineCount; lineCount += 1) {
    const lineFeedIndex = candidate.indexOf('\n', length);
    if (lineFeedIndex === -1) {
      if (candidate.length < maxBlockLength) return candidate.length;
      // A line that is longer than a block is divided, but not within a surrogate pair.
      return length || candidate.replace(/[\ud800-\udbff]$/, '').length;
    }
    length = lineFeedIndex + 1;
  }
  return length;
}
