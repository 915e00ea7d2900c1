// Jest runs React Native as iOS. Imported first, this loads the health adapter and its library as Android would.
import {Platform} from 'react-native';

const {OS, select} = Platform;
Object.assign(Platform, {OS: 'android', select: choices => choices.android});
require('../../src/lib/health');
Object.assign(Platform, {OS, select});
