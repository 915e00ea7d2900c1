import {useNavigation} from '@react-navigation/native';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Tag from 'lucide-react-native/icons/tag';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Sheet} from '#/components';
import {handOver} from '../../handOver';
import {AddRow} from '../ListCard';
import {WayTile} from '../WayTile';

type Way = 'OwnFood' | 'Recipe';

export function NewFoodWays({onChoose}: {onChoose: (way: Way) => void}) {
  const {t} = useTranslation('foods');
  return (
    <View className="flex-row flex-wrap gap-2">
      <WayTile
        testID="new-own-food"
        icon={Tag}
        label={t('own.newLabel')}
        onPress={() => onChoose('OwnFood')}
      />
      <WayTile
        testID="new-recipe"
        icon={CookingPot}
        label={t('own.newRecipe')}
        onPress={() => onChoose('Recipe')}
      />
    </View>
  );
}

/** Starts an own food or a recipe under `name`. */
export function NewFoodRow({
  name,
  labelOnly,
}: {
  name: string;
  labelOnly: boolean;
}) {
  const {t} = useTranslation('foods');
  const navigation = useNavigation();
  const [open, setOpen] = useState(false);
  function begin(way: Way) {
    setOpen(false);
    navigation.navigate(way, {draftId: handOver({name})});
  }
  if (labelOnly)
    return (
      <AddRow label={t('own.newLabel')} onPress={() => begin('OwnFood')} />
    );
  return (
    <>
      <AddRow label={t('own.new')} onPress={() => setOpen(true)} />
      {open && (
        <Sheet open title={t('own.new')} onClose={() => setOpen(false)}>
          <NewFoodWays onChoose={begin} />
        </Sheet>
      )}
    </>
  );
}
