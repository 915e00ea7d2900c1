import {photoPlate, type Day} from '@wellness/core';
import {useTranslation} from 'react-i18next';
import {useCloseGuard} from '#/components';
import {useFoodHabits} from '#/hooks/foodHabits';
import {usePhotoAnalysis} from '#/hooks/photoAnalysis';
import type {ScreenProps} from '#/navigation/routes';
import {MealForm} from './components/form/MealForm';
import {AnalysingStep} from './components/photo/AnalysingStep';
import {CameraStep} from './components/photo/CameraStep';
import {LabelStep} from './components/photo/LabelStep';
import {NoEstimateStep} from './components/photo/NoEstimateStep';

/** Camera, analysis and form are steps of one screen, so that the photo never enters navigation state. */
export function PhotoMealScreen({
  route,
  navigation,
}: ScreenProps<{day?: Day} | undefined>) {
  const {day} = route.params ?? {};
  const {t} = useTranslation('meals');
  const {analysis, analyse, discard} = usePhotoAnalysis();
  // Read while the camera is open, so that they are there when the answer comes.
  const habits = useFoodHabits();
  useCloseGuard(Boolean(analysis));
  if (!analysis) {
    return (
      <CameraStep
        onPhoto={analyse}
        onManual={() => navigation.replace('NewMeal', {day})}
      />
    );
  }

  const {photo, reply, failure} = analysis;
  if (reply && 'seen' in reply)
    return <LabelStep photo={photo} day={day} onRetake={discard} />;
  if (reply) {
    return (
      <MealForm
        title={t('form.check')}
        day={day}
        analysed={{photo, estimate: reply}}
        start={() => photoPlate(reply, habits)}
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
