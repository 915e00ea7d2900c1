import type {FoodOffer} from '@wellness/core';
import type {ComponentProps, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '#/components';
import {FoodLine} from '../FoodLine';
import {ListCard} from '../ListCard';
import {useOfferLine} from './useOfferLine';
import {useSteady} from './useSteady';

interface Props {
  title: string;
  offers: FoodOffer[];
  onPick: (offer: FoodOffer) => void;
  /** Rows that follow the foods. */
  children?: ReactNode;
  testID: string;
}

function OfferRow(
  line: ComponentProps<typeof FoodLine> & {onPress: () => void},
) {
  return (
    <FoodLine {...line} testID="food-row" onPress={useSteady(line.onPress)} />
  );
}

export function OfferList({offers, onPick, children, ...card}: Props) {
  const {t} = useTranslation('foods');
  const lineOf = useOfferLine({dated: true});
  return (
    offers.length > 0 && (
      <ListCard
        {...card}
        end={
          <Text variant="caption" tone="quiet">
            {t('kcal')}
          </Text>
        }>
        {/* Keyed by place, so that a keystroke rewrites the rows and builds none. */}
        <>
          {offers.map((offer, place) => (
            <OfferRow
              key={place}
              className={place > 0 ? 'border-t border-tint' : ''}
              {...lineOf(offer)}
              onPress={() => onPick(offer)}
            />
          ))}
        </>
        {children}
      </ListCard>
    )
  );
}
