import type {HealthStore} from './contract';

const refuse = () => Promise.reject(new Error('A browser has no health store'));

export const healthStore: HealthStore = {
  name: 'browser',
  permission: () => Promise.resolve('unsupported'),
  askToRead: refuse,
  dailySteps: refuse,
  openSettings: refuse,
};
