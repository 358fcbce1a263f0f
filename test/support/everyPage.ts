/** Follows a list's cursors to its end. `path` already has a query. */
export async function everyPage(caller, path) {
  let page = await caller.get(path);
  const { items } = page;
  while (page.nextCursor) {
    page = await caller.get(`${path}&cursor=${page.nextCursor}`);
    items.push(...page.items);
  }
  return items;
}
