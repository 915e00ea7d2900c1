import {estimatedPlate, type Day} from '@wellness/core';
import {useTranslation} from 'react-i18next';
import {usePhotoAnalysis} from '#/hooks/photoAnalysis';
import {currentDay} from '#/hooks/today';
import type {ScreenProps} from '#/navigation/routes';
import {MealForm} from './components/form/MealForm';
import {AnalysingStep} from './components/photo/AnalysingStep';
import {CameraStep} from './components/photo/CameraStep';
import {NoEstimateStep} from './components/photo/NoEstimateStep';

/** Camera, analysis and form are steps of one screen, so that the photo never enters navigation state. */
export function PhotoMealScreen({route, navigation}: ScreenProps<{day?: Day}>) {
  const {day = currentDay()} = route.params;
  const {t} = useTranslation('meals');
  const {analysis, analyse, discard} = usePhotoAnalysis();
  if (!analysis) {
    return (
      <CameraStep
        onPhoto={analyse}
        onManual={() => navigation.replace('NewMeal', {day})}
      />
    );
  }

  const {photo, estimate, failure} = analysis;
  if (estimate) {
    return (
      <MealForm
        title={t('form.check')}
        day={day}
        photo={photo}
        unsure={estimate.unsure}
        start={show => estimatedPlate(estimate, show)}
      />
    );
  }
  return failure ? (
    <NoEstimateStep
      photo={photo}
      failure={failure}
      ways={{
        retry: () => analyse(photo),
        retake: discard,
        search: () => navigation.navigate('FoodSearch', {day}),
        manual: () => navigation.navigate('NewMeal', {day}),
      }}
    />
  ) : (
    <AnalysingStep photo={photo} onCancel={discard} />
  );
}
