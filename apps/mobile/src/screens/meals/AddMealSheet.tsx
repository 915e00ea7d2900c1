import {useNavigation} from '@react-navigation/native';
import type {Day} from '@wellness/core';
import Camera from 'lucide-react-native/icons/camera';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Search from 'lucide-react-native/icons/search';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {OfflineBanner, Sheet, Text} from '#/components';
import {useOnline} from '#/hooks/connection';
import {useConsent} from '#/hooks/consent';
import {dayParams} from '#/hooks/visit';
import {PhotoConsentDialog} from '#/screens/privacy/PhotoConsentDialog';
import {QuickMeals} from './components/quick/QuickMeals';
import {OtherDayNote} from './components/OtherDayNote';
import {WayTile} from './components/WayTile';
import {useOverlayTurns} from './overlayTurns';

type Way = 'PhotoMeal' | 'FoodSearch' | 'NewMeal';

interface WaysProps {
  onChoose: (way: Way) => void;
  onNeedConsent: () => void;
}

function Ways({onChoose, onNeedConsent}: WaysProps) {
  const {t} = useTranslation('mealList');
  const consent = useConsent();
  const online = useOnline();
  const [triedOffline, setTriedOffline] = useState(false);

  function choosePhoto() {
    if (!online) setTriedOffline(true);
    else if (consent === 'granted') onChoose('PhotoMeal');
    else onNeedConsent();
  }

  return (
    <>
      {triedOffline && !online && (
        <OfflineBanner message={t('sheet.offline')} />
      )}
      <View className="flex-row flex-wrap gap-2">
        {consent !== 'revoked' && (
          <WayTile
            leading
            testID="meal-by-photo"
            icon={Camera}
            label={t('sheet.photo')}
            onPress={choosePhoto}
          />
        )}
        <WayTile
          testID="meal-by-search"
          icon={Search}
          label={t('sheet.search')}
          onPress={() => onChoose('FoodSearch')}
        />
        <WayTile
          testID="meal-by-hand"
          icon={PencilLine}
          label={t('sheet.manual')}
          onPress={() => onChoose('NewMeal')}
        />
      </View>
      {consent === 'revoked' && (
        <Text variant="caption" tone="quiet" center>
          {t('sheet.revoked')}
        </Text>
      )}
    </>
  );
}

interface Props {
  day: Day;
  open: boolean;
  onClose: () => void;
}

export function AddMealSheet({day, open, onClose}: Props) {
  const {t} = useTranslation('mealList');
  const navigation = useNavigation();
  const [step, setStep] = useState<'ways' | 'consent'>('ways');
  const turnOf = useOverlayTurns(open ? step : null);

  function begin(way: Way) {
    onClose();
    setStep('ways');
    // The sheet holds the focus until it has gone, and the next screen's field needs it.
    requestAnimationFrame(() => navigation.navigate(way, dayParams(day)));
  }

  return (
    <>
      <Sheet {...turnOf('ways')} title={t('sheet.title')} onClose={onClose}>
        <OtherDayNote day={day} />
        <QuickMeals day={day} onPicked={onClose} />
        <Ways onChoose={begin} onNeedConsent={() => setStep('consent')} />
      </Sheet>
      <PhotoConsentDialog
        {...turnOf('consent')}
        onAgreed={() => begin('PhotoMeal')}
        onDecline={() => setStep('ways')}
      />
    </>
  );
}
