import { foldText } from '@handrail/contract';

interface Naming<Item> {
  noun: string;
  getNames(item: Item): (string | null)[];
  describeItem(item: Item): string;
}

const maxSuggestionCount = 10;

/** Matches an exact id, or a whole name without regard to case, accents and spacing. Throws unless one matches. */
export function findByName<Item extends { id: string }>(
  items: Item[],
  query: string,
  { noun, getNames, describeItem }: Naming<Item>,
): Item {
  const foldedQuery = foldText(query);
  const listFoldedNames = (item: Item): string[] =>
    getNames(item).flatMap((name) => (name ? foldText(name) : []));
  const formatItems = (candidates: Item[]): string =>
    candidates
      .slice(0, maxSuggestionCount)
      .map((item) => `\n  ${describeItem(item)}, id ${item.id}`)
      .join('');

  const matches = items.filter(
    (item) => item.id === query.trim() || listFoldedNames(item).includes(foldedQuery),
  );
  if (matches.length > 1) {
    throw new Error(
      `"${query}" is ambiguous: it names ${matches.length} ${noun}s. Use an id:${formatItems(matches)}`,
    );
  }
  if (matches[0]) return matches[0];

  const similarItems = items.filter((item) =>
    listFoldedNames(item).some((name) => name.includes(foldedQuery)),
  );
  const suggestions = similarItems.length > 0 ? ` Similar names:${formatItems(similarItems)}` : '';
  throw new Error(`No ${noun} is named "${query}".${suggestions}`);
}
