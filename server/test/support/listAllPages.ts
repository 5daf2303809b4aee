import type { Page } from '@handrail/contract';

export async function listAllPages<Item>(
  fetchPage: (cursor?: string) => Promise<Page<Item>>,
): Promise<Item[]> {
  let page = await fetchPage();
  const items = [...page.items];
  while (page.nextCursor) {
    page = await fetchPage(page.nextCursor);
    items.push(...page.items);
  }
  return items;
}
