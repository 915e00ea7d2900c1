export {
  getCountry as phoneRegion,
  uses24HourClock,
} from 'react-native-localize';
