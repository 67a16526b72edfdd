export function moveItem<Item>(items: Item[], fromIndex: number, toIndex: number): Item[] {
  const reorderedItems = [...items];
  const movedItems = reorderedItems.splice(fromIndex, 1);
  reorderedItems.splice(Math.max(toIndex, 0), 0, ...movedItems);
  return reorderedItems;
}
