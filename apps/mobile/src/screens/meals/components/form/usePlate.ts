import {
  checkItem,
  spotFor,
  withFoodSwapped,
  type CheckedItem,
  type PlateItem,
  type PlateSpot,
  type ShowNumber,
} from '@wellness/core';
import {useState} from 'react';
import {useFormats} from '#/hooks/language';

/** A removed food keeps its place, so that it can be put back as it was. */
type KeptSpot = PlateSpot & {removed?: boolean};
export type PlateEntry = KeptSpot & CheckedItem & {place: number};

export type EditItem = (
  edit: (item: PlateItem, show: ShowNumber) => PlateItem,
) => void;

/** The foods of a meal, one of which is open for editing. */
export function usePlate(start: (show: ShowNumber) => PlateSpot[]) {
  const show = useFormats().editable;
  const [first] = useState(() => start(show));
  const [spots, setSpots] = useState<KeptSpot[]>(first);
  const [opened, open] = useState(0);

  const all = spots.map((spot, place): PlateEntry => ({
    ...spot,
    ...checkItem(spot.item),
    place,
  }));
  const entries = all.filter(entry => !entry.removed);
  const current = entries.find(({place}) => place === opened) ?? entries[0]!;

  const change = (place: number, next: (spot: KeptSpot) => KeptSpot) =>
    setSpots(before =>
      before.map((spot, index) => (index === place ? next(spot) : spot)),
    );
  const edit: EditItem = edited =>
    change(current.place, spot => ({...spot, item: edited(spot.item, show)}));

  return {
    entries,
    removed: all.filter(entry => entry.removed),
    current,
    changed: spots !== first,
    open,
    edit,
    swap: (item: PlateItem) =>
      change(current.place, spot => withFoodSwapped(spot, item, show)),
    add: (item: PlateItem) => {
      setSpots([...spots, spotFor(item)]);
      open(spots.length);
    },
    setRemoved: (place: number, removed: boolean) =>
      change(place, spot => ({...spot, removed})),
  };
}

export type Plate = ReturnType<typeof usePlate>;
