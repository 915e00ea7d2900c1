import {
  CalculationMethod,
  Coordinates,
  HighLatitudeRule,
  PrayerTimes,
} from 'adhan';
import {localMoment, type Day} from '../../days';

/** A ministry's method that adhan has no name for. */
const national = (fajrAngle: number, minutesAfterSunset: number) => () => {
  const method = CalculationMethod.MuslimWorldLeague();
  method.fajrAngle = fajrAngle;
  method.methodAdjustments.maghrib = minutesAfterSunset;
  return method;
};

const METHODS = {
  ...CalculationMethod,
  Jordan: national(18, 5),
  Morocco: national(19, 5),
  Oman: national(18, 5),
};
export type Method = keyof typeof METHODS;

export interface Place {
  latitude: number;
  longitude: number;
  method: Method;
}

/** As instants, so the place's time zone is never needed. */
export function fajrAndMaghrib({latitude, longitude, method}: Place, day: Day) {
  const parameters = METHODS[method]();
  // It matters only in a northern summer, when twilight lasts all night.
  parameters.highLatitudeRule = HighLatitudeRule.TwilightAngle;
  const {fajr, maghrib} = new PrayerTimes(
    new Coordinates(latitude, longitude),
    localMoment(day, '12:00'),
    parameters,
  );
  return {fajr, maghrib};
}
