import type {Download} from './download';

export const MODEL_NAME = 'siglip2-large-patch16-256';
export const WIDTH = 1024;
export const HEADS = 16;
export const DEPTH = 24;
export const SIDE_PX = 256;
export const PATCH_PX = 16;
export const GRID = SIDE_PX / PATCH_PX;
export const PROMPT_TOKENS = 64;
/** The model's own factor from similarity to log-odds. */
export const SHARPNESS = 108;

const REVISION = '787800c8990e6f058423089178e718139608408c';
const FOLDER_URL = `https://huggingface.co/google/${MODEL_NAME}/resolve/${REVISION}`;
const url = `${FOLDER_URL}/model.safetensors`;

/** Byte ranges of the publisher's files. Photos need only the first two. */
export const PARTS = {
  header: {
    name: 'header',
    url,
    start: 0,
    end: 97216,
    sha256: '6281568bfe07d6f441c4791ee5417bd8ec30ab3e714d285771e003c845300d98',
  },
  vision: {
    name: 'vision',
    url,
    start: 2262379464,
    end: 3526204360,
    sha256: 'cc5864747010ad88a793d3228d9ac093ca163f77e7ad66b5c94830bfe15a63da',
  },
  text: {
    name: 'text',
    url,
    start: 97216,
    end: 2262379464,
    sha256: '42a45be1f8921c5359b21e92a0f3006b2a2390c5413a0865ada41f575d00addf',
  },
  tokenizer: {
    name: 'tokenizer',
    url: `${FOLDER_URL}/tokenizer.json`,
    start: 0,
    end: 34363039,
    sha256: 'cb9140fae3ac5122c972d37adf83e1248471a38147ad76f8215c8872c6fd8322',
  },
} satisfies Record<string, Download>;
