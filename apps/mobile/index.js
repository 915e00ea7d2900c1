// uuid reads a global `crypto`, which React Native does not supply.
import 'react-native-get-random-values';
// Android may start the app with no screen, only to report a tap on a reminder.
import './src/lib/reminders/taps';
import {AppRegistry} from 'react-native';
import {name} from './app.json';
import {App} from './src/App';
import {startCrashReports} from './src/lib/crashReports';

startCrashReports(process.env.RIFQ_SENTRY_DSN);
AppRegistry.registerComponent(name, () => App);
