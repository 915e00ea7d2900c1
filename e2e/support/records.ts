import {randomUUID} from 'node:crypto';

export {meal, mood, profile, water} from '../../apps/server/test/samples';

/** Journeys begin on this Wednesday, at one in the afternoon in Cairo. */
export const TODAY = '2027-02-10';
export const NOW = `${TODAY}T13:00:00+02:00`;

export const change = (kind: string, record: object) => ({
  kind,
  record: {id: randomUUID(), updatedAt: '2027-01-01T00:00:00.000Z', ...record},
});
