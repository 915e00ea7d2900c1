import {Platform} from 'react-native';
import {appleHealth} from './appleHealth';
import {healthConnect} from './healthConnect';

export const healthStore = Platform.OS === 'ios' ? appleHealth : healthConnect;
