import {randomUUID} from 'node:crypto';
import axios, {AxiosError} from 'axios';
import {vi} from 'vitest';
import {createHttp} from '../../src/api/createHttp';
import {DiaryStore} from '../../src/diary/DiaryStore';
import {everyPage} from '../../src/diary/layout';
import {syncDiary} from '../../src/diary/sync';
import {saveDrafts} from '../../src/diary/writes';

/** AsyncStorage in memory. It notes what is read and written, and can be full. */
export function memoryStorage(values: Record<string, string> = {}) {
  return {
    values,
    full: false,
    read: [] as string[],
    writes: [] as string[][],
    async getItem(key) {
      return (await this.getMany([key]))[key];
    },
    async getMany(keys) {
      this.read.push(...keys);
      return Object.fromEntries(
        keys.map(key => [key, this.values[key] ?? null]),
      );
    },
    async setMany(written) {
      if (this.full) throw new Error('The disk is full');
      this.writes.push(Object.keys(written));
      Object.assign(this.values, written);
    },
    async clear() {
      this.values = {};
    },
  };
}

export async function openDiary(storage, months: string[] = []) {
  const diary = new DiaryStore(storage);
  await diary.open(months);
  if (!diary.view.head.ownerId) await diary.claimFor(randomUUID());
  return diary;
}

export async function everyChange(diary: DiaryStore): Promise<any[]> {
  const {pages} = await diary.read(everyPage(diary.view.head));
  return Object.values(pages).flatMap(page =>
    Object.values(page.entries).map(entry => entry.change),
  );
}

/** Moves a faked clock on. */
export const wait = (ms: number) => vi.setSystemTime(Date.now() + ms);

type Loss = 'request' | 'reply' | undefined;

/** The app's real store, HTTP client and sync, on a network that loses what `loses` names. */
export async function signedInPhone(server, email: string) {
  const storage = memoryStorage();
  let keychain = null;
  const vault = {
    read: async () => keychain,
    write: async tokens => void (keychain = tokens),
    remove: async () => void (keychain = null),
  };
  let client: ReturnType<typeof createHttp>;

  async function carry(request) {
    const loss = await phone.loses(request.url);
    const reply =
      loss !== 'request' && (await axios.getAdapter('http')(request));
    if (loss) throw new AxiosError('Timed out', 'ETIMEDOUT', request);
    return reply;
  }

  const phone = {
    storage,
    diary: undefined as unknown as DiaryStore,
    endings: [] as string[],
    loses: (_path: string): Loss | Promise<Loss> => undefined,
    clockErrorMs: 0,
    now: () => new Date(Date.now() + phone.clockErrorMs),
    held: () => everyChange(phone.diary),
    save: (...drafts) => saveDrafts(phone.diary, drafts, phone.now()),
    exchange: async request => (await client.http.post('/sync', request)).data,
    sync: () => syncDiary(phone.diary, phone.exchange, phone.now),
    refreshToken: () => client.credentials.refreshToken(),
    async restart() {
      client = createHttp(server.url, vault);
      client.http.defaults.adapter = carry as any;
      client.credentials.onEnded(ending => phone.endings.push(ending));
      await client.credentials.restore();
      phone.diary = await openDiary(storage);
    },
    async signIn() {
      const {accessToken, refreshToken} = await server.signIn(email);
      await client.credentials.keep({accessToken, refreshToken});
    },
    /** The server will answer 401, as it does once the access token has expired. */
    async spoilAccessToken() {
      const {accessToken, refreshToken} = keychain as any;
      await client.credentials.keep({
        accessToken: accessToken.replace(/[^.]+$/, 'spoilt'),
        refreshToken,
      });
    },
  };
  await phone.restart();
  await phone.signIn();
  return phone;
}
