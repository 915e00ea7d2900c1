import {storage} from '#/lib/storage';
import {DiaryStore} from './DiaryStore';

export const diary = new DiaryStore(storage);
