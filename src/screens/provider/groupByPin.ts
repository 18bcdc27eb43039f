import { getOffsetKm, type MapPoint } from '../../adapters/map';

export type PinGroup<Item> = [first: Item, ...rest: Item[]];

const pinSizeInPoints = { width: 92, height: 40 };

/** Groups the items whose pins would overlap at this scale. A group's pin is at its first item. */
export function groupByPin<Item extends MapPoint>(
  items: Item[],
  kmPerPoint: number,
): PinGroup<Item>[] {
  const groups: PinGroup<Item>[] = [];
  for (const item of items) {
    const overlappingGroup = groups.find(([first]) => {
      const { east, north } = getOffsetKm(first, item);
      return (
        Math.abs(east) <= pinSizeInPoints.width * kmPerPoint &&
        Math.abs(north) <= pinSizeInPoints.height * kmPerPoint
      );
    });
    if (overlappingGroup) overlappingGroup.push(item);
    else groups.push([item]);
  }
  return groups;
}
