export * from './offers';
export {roundedTo} from './reading';
export type {Evidence, IdeaArea} from './rule';
export * from './table';
