import {LIMITS, MEAL_RANGES} from '@wellness/core';
import {z} from 'zod';
import {searchCatalogue} from '../foods/search';
import {HttpError} from '../http/errors';
import {
  explain,
  MOST_ALTERNATIVES,
  PHONE_PHOTO_RANGE,
  type Analyser,
  type Reading,
  type SeenFood,
} from './analyser';
import {renderJpeg} from './photo';
import {usualServing} from './recognition/foodKinds';

/** The operator's own vision-language server, with what users are told of it. */
export interface VisionServer {
  url: string;
  apiKey?: string;
  model: string;
  recipient: string;
  retention: string;
  recipientAr?: string;
  retentionAr?: string;
}

const MOST_ITEMS = 12;
const MOST_REPLY_TOKENS = 1000;
const INSTRUCTION = `List each food or drink in this photo with its edible weight in grams, the main one first.
Use short, plain English names. Give a known dish, such as koshari or pizza, as one item under its own name.
x and y are the middle of the food, from 0 at the photo's left and top to 1 at its right and bottom.
Set "unsure" if it could be another food, and "shared" for a whole tray, pizza or cake that several people would eat.
If there is nothing to eat or drink, give no items. For a nutrition label or the back of a pack, also set "label".
Reply with JSON only: {"label": false, "items": [{"name": "...", "grams": 0, "x": 0.5, "y": 0.5, "unsure": false, "shared": false}]}`;

const listSchema = z.object({
  label: z.boolean().optional(),
  items: z
    .array(
      z.object({
        name: z.string().min(1).max(LIMITS.queryLength),
        grams: z.number().positive().max(MEAL_RANGES.grams.max),
        x: z.number().optional(),
        y: z.number().optional(),
        unsure: z.boolean().optional(),
        shared: z.boolean().optional(),
      }),
    )
    .max(MOST_ITEMS),
});
const choiceSchema = z.object({message: z.object({content: z.string()})});
const completionSchema = z.object({
  choices: z.tuple([choiceSchema], z.unknown()),
});

/** The error never quotes the reply, which describes someone's photo. */
function parseReply<Reply>(schema: z.ZodType<Reply>, text: string): Reply {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    throw new Error('its reply was not the JSON that was asked for');
  }
}

/** Takes the server's root, its API's base or the endpoint itself. */
function completionsUrl(address: string): URL {
  const url = new URL(address);
  const base = url.pathname.replace(/\/+$/, '') || '/v1';
  url.pathname = base.replace(/(\/chat\/completions)?$/, '/chat/completions');
  return url;
}

async function listFoods(
  {url, apiKey, model}: VisionServer,
  jpeg: Buffer,
  signal: AbortSignal,
) {
  const image = `data:image/jpeg;base64,${jpeg.toString('base64')}`;
  const reply = await fetch(completionsUrl(url), {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...(apiKey && {authorization: `Bearer ${apiKey}`}),
    },
    // Users agreed to this recipient and no other.
    redirect: 'error',
    signal,
    body: JSON.stringify({
      model,
      temperature: 0,
      max_tokens: MOST_REPLY_TOKENS,
      messages: [
        {
          role: 'user',
          content: [
            {type: 'image_url', image_url: {url: image}},
            {type: 'text', text: INSTRUCTION},
          ],
        },
      ],
      response_format: {
        type: 'json_schema',
        json_schema: {name: 'meal', schema: z.toJSONSchema(listSchema)},
      },
    }),
  });
  const body = await reply.text();
  if (reply.status === 401)
    throw new Error('it answered 401; check VISION_API_KEY');
  if (!reply.ok) throw new Error(`it answered ${reply.status}`);
  const {content} = parseReply(completionSchema, body).choices[0].message;
  const bare = content.replace(/^.*<\/think>|```(json)?/gs, '');
  return parseReply(listSchema, bare);
}

type Listed = z.infer<typeof listSchema>['items'][number];

function matchFood({
  name,
  grams,
  x = NaN,
  y = NaN,
  ...flags
}: Listed): SeenFood[] {
  const [food, ...others] = searchCatalogue(name, MOST_ALTERNATIVES + 1);
  if (!food) return [];
  const eaten = flags.shared
    ? Math.min(grams, usualServing(food).grams)
    : grams;
  // Some models answer in pixels, whatever they are asked.
  const isPlaced = [x, y].every(share => share >= 0 && share <= 1);
  return [
    {
      food,
      grams: eaten,
      wholeGrams: eaten < grams ? grams : undefined,
      at: isPlaced ? {x, y} : undefined,
      unsure: flags.unsure ?? false,
      alternatives: others.map(other => ({food: other, grams: eaten})),
    },
  ];
}

function matchCatalogue(listed: Listed[]): Reading {
  const matches = listed.flatMap(matchFood);
  if (!matches[0]) throw new Error('it named no food that the catalogue has');
  matches[0].unsure ||= matches.length < listed.length;

  const items = new Map<string, SeenFood>();
  for (const match of matches) {
    const same = items.get(match.food.id);
    if (same) same.grams += match.grams;
    else items.set(match.food.id, match);
  }
  return {
    items: [...items.values()].map(item => ({
      ...item,
      alternatives: item.alternatives.filter(({food}) => !items.has(food.id)),
    })),
    maybe: [],
    range: PHONE_PHOTO_RANGE,
  };
}

export function visionAnalyser(
  server: VisionServer,
  report: (line: string) => void,
): Analyser {
  return {
    concurrency: 4,
    async read(photo, {signal}) {
      const jpeg = await renderJpeg(photo);
      const timeout = AbortSignal.timeout(LIMITS.analysisTimeoutMs);
      try {
        const {label, items} = await listFoods(
          server,
          jpeg,
          signal ? AbortSignal.any([signal, timeout]) : timeout,
        );
        if (label) return 'label';
        return items.length === 0 ? null : matchCatalogue(items);
      } catch (error) {
        signal?.throwIfAborted();
        report(
          `The vision server failed: ${timeout.aborted ? 'it took too long' : explain(error)}`,
        );
        throw new HttpError(
          502,
          'analysis_failed',
          'The vision server gave no usable answer.',
        );
      }
    },
  };
}
