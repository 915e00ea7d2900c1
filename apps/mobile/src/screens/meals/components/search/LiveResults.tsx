import type {FoodOffer, MealSearch} from '@wellness/core';
import {useTranslation} from 'react-i18next';
import {OfflineBanner, Text} from '#/components';
import {useLiveSearch} from '#/hooks/foodSearch';
import {OfferList} from './OfferList';

interface Props {
  search: MealSearch;
  words: string;
  onPick: (offer: FoodOffer) => void;
}

/** Comes last on the screen, so that its arrival moves nothing. */
export function LiveResults({search, words, onPick}: Props) {
  const {t} = useTranslation(['foods', 'common']);
  const {settled, foods, failed, retry} = useLiveSearch(words);
  if (!settled) {
    return (
      <Text variant="label" tone="quiet" center className="py-2">
        {t('live.busy')}
      </Text>
    );
  }
  return (
    <>
      <OfferList
        testID="live-foods"
        title={t('live.title')}
        offers={search.beyondPhone(foods)}
        onPick={onPick}
      />
      {failed && (
        <OfflineBanner
          message={t('live.failed')}
          action={{label: t('common:retry'), onPress: retry}}
        />
      )}
    </>
  );
}
