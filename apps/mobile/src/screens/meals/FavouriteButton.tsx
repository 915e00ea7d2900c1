import {servingKey, servingSchema, type Serving} from '@wellness/core';
import Star from 'lucide-react-native/icons/star';
import {useTranslation} from 'react-i18next';
import {IconButton} from '#/components';
import {addFavourite, removeFavourite, useFavourites} from '#/hooks/favourites';

/** Filled when this food is a favourite at this very portion. */
export function FavouriteButton({serving}: {serving: Serving}) {
  const {t} = useTranslation('mealList');
  const starred = useFavourites().some(
    favourite =>
      favourite.kcal === serving.kcal &&
      favourite.grams === serving.grams &&
      servingKey(favourite) === servingKey(serving),
  );
  return (
    <IconButton
      testID="favourite"
      variant={starred ? 'plain' : 'quiet'}
      icon={Star}
      filled={starred}
      disabled={!servingSchema.safeParse(serving).success}
      label={t(starred ? 'favourites.remove' : 'favourites.add', {
        name: serving.name,
      })}
      onPress={() =>
        starred ? removeFavourite(serving) : addFavourite(serving)
      }
    />
  );
}
