export {getCountry as phoneRegion} from 'react-native-localize';

// The library looks for "pm", so in a browser it takes Arabic for a 24-hour clock.
export const uses24HourClock = () =>
  !new Intl.DateTimeFormat(navigator.language, {
    hour: 'numeric',
  }).resolvedOptions().hour12;
