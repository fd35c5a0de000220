/** Applies the additions and removals that turned `base` into `edited` to `latest`. */
export function mergeSets<Item>({
  base,
  edited,
  latest,
}: Record<'base' | 'edited' | 'latest', Item[]>): Item[] {
  const addedItems = edited.filter((item) => !base.includes(item));
  const keptItems = latest.filter((item) => edited.includes(item) || !base.includes(item));
  return [...new Set([...keptItems, ...addedItems])];
}
