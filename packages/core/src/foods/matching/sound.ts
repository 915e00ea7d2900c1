/** Each sound, with its spellings in Arabic, in Latin letters and in chat digits. */
const SPELLINGS = {
  a: 'ا ع 2 3',
  b: 'ب p',
  d: 'د ذ ض ظ dh',
  f: 'ف ph v',
  g: 'ج غ dj gh j',
  h: 'ح ه 7',
  i: 'ي ee e y',
  k: 'ق ك ck c q 9',
  ks: 'x',
  l: 'ل',
  m: 'م',
  n: 'ن',
  r: 'ر',
  s: 'س ص',
  t: 'ت ث ط th 6',
  u: 'و oo ou o w',
  z: 'ز',
  K: 'خ kh 5',
  S: 'تش ش sh ch',
};

const SOUNDS = new Map(
  Object.entries(SPELLINGS).flatMap(([sound, spellings]) =>
    spellings.split(' ').map(spelling => [spelling, sound] as const),
  ),
);
const ANY_SPELLING = new RegExp(
  [...SOUNDS.keys()].sort((a, b) => b.length - a.length).join('|'),
  'g',
);

/** A rough pronunciation that both scripts share: "shawerma" is near "شاورما". */
export function pronounce(word: string): string {
  return word
    .replace(/(ه|[ae]h)$/, 'a')
    .replace(/c(?=[eiy])/g, 's')
    .replace(ANY_SPELLING, spelling => SOUNDS.get(spelling)!)
    .replace(/(.)\1+/g, '$1');
}

/** Transliterations agree on consonants and differ in vowels. */
export function consonants(pronounced: string): string {
  return pronounced.replace(/[aiu]+/g, (_, at) => (at === 0 ? 'a' : ''));
}
