import type {FoodOffer, MealMatches} from '@wellness/core';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Text} from '#/components';
import {ListCard} from '../ListCard';
import {OfferList} from './OfferList';

/** More than fit above the keyboard, and few enough to keep a keystroke quick. */
const FIRST_ROWS = 6;
const ROWS_BESIDE_PLATE = 4;

interface Props {
  found: MealMatches;
  onPick: (offer: FoodOffer) => void;
  newFood: ReactNode;
}

export function SearchResults({found, onPick, newFood}: Props) {
  const {t} = useTranslation('foods');
  const [shownWhole, setShownWhole] = useState<MealMatches>();
  const firstRows = found.plate.length > 0 ? ROWS_BESIDE_PLATE : FIRST_ROWS;
  const rows = shownWhole === found ? Infinity : firstRows;
  // However many foods are familiar, the catalogue's best stay in view.
  const familiar = found.familiar.slice(
    0,
    Math.max(rows / 2, rows - found.others.length),
  );
  const others = found.others.slice(0, rows - familiar.length);
  const matches = found.familiar.length + found.others.length;
  const ending =
    matches > rows ? (
      <Button
        variant="plain"
        label={t('search.more')}
        onPress={() => setShownWhole(found)}
      />
    ) : (
      newFood
    );

  if (matches + found.plate.length === 0) {
    return (
      <ListCard title={t('search.none')}>
        <Text variant="label" tone="quiet" className="pb-3 pt-1">
          {t('search.noneHint')}
        </Text>
        {newFood}
      </ListCard>
    );
  }
  return (
    <>
      <OfferList
        testID="familiar-foods"
        title={t(familiar[0]?.part ? 'typed.swaps' : 'search.familiar')}
        offers={familiar}
        onPick={onPick}>
        {others.length === 0 && ending}
      </OfferList>
      <OfferList
        testID="catalogue-foods"
        title={t(
          found.isMeal && found.plate.length > 1
            ? 'typed.oneDish'
            : 'search.catalogue',
        )}
        offers={others}
        onPick={onPick}>
        {ending}
      </OfferList>
    </>
  );
}
