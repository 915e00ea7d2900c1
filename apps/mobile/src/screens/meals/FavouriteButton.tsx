import {MOST_FOODS, servingSchema, type Serving} from '@wellness/core';
import Star from 'lucide-react-native/icons/star';
import {useTranslation} from 'react-i18next';
import {IconButton} from '#/components';
import {useStar} from '#/hooks/favourites';
import {useFormats} from '#/hooks/language';

const canBeStarred = (servings: readonly Serving[]) =>
  servings.length <= MOST_FOODS &&
  servings.every(serving => servingSchema.safeParse(serving).success);

/** Stars one food, or a whole plate. */
export function FavouriteButton({servings}: {servings: readonly Serving[]}) {
  const {t} = useTranslation('mealList');
  const name = useFormats().list(servings.map(serving => serving.name));
  const {starred, toggle} = useStar(name, servings);
  return (
    <IconButton
      testID="favourite"
      variant={starred ? 'plain' : 'quiet'}
      icon={Star}
      filled={starred}
      disabled={!canBeStarred(servings)}
      label={t(starred ? 'favourites.remove' : 'favourites.add', {name})}
      onPress={toggle}
    />
  );
}
