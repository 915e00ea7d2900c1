import {PATCH_PX, PROMPT_TOKENS, WIDTH} from './siglip';
import type {Transformer} from './transformer';

/**
 * SigLIP's attention pooling over the whole photo, then over each patch alone,
 * which tells what lies where without another pass.
 */
function pool(model: Transformer, tokens: string): string {
  const {graph, read} = model;
  const project = (input: string, third: number) =>
    model.exactDense(input, {
      weight: read('head.attention.in_proj_weight', {
        first: third * WIDTH ** 2,
        count: WIDTH ** 2,
      }),
      bias: read('head.attention.in_proj_bias', {
        first: third * WIDTH,
        count: WIDTH,
      }),
    });
  const values = project(tokens, 2);
  const attended = model.attend(
    project(graph.constant(read('head.probe'), [1, 1, WIDTH]), 0),
    project(tokens, 1),
    values,
  );
  const pooled = model.exactDense(
    graph.op('Concat', [attended, values], {axis: 1}),
    model.layer('head.attention.out_proj'),
  );
  return model.feedForward(pooled, 'head.layernorm', 'head.mlp');
}

/** From pixels in -1..1, shaped [1, side, side, 3]. */
export function visionTower(model: Transformer): Uint8Array {
  const {graph} = model;
  const {weight, bias} = model.layer('embeddings.patch_embedding');
  const patches = graph.op(
    'Conv',
    [
      graph.op('Transpose', ['input'], {perm: [0, 3, 1, 2]}),
      graph.constant(weight, [WIDTH, 3, PATCH_PX, PATCH_PX]),
      graph.constant(bias),
    ],
    {strides: [PATCH_PX, PATCH_PX]},
  );
  const flat = graph.op('Reshape', [patches, graph.integers(0, 0, -1)]);
  const encoded = model.encoder(
    graph.op('Transpose', [flat], {perm: [0, 2, 1]}),
  );
  const tokens = model.normalise(encoded, 'post_layernorm');
  return graph.encode({tokens, meanings: pool(model, tokens)});
}

/** From the prompt's rows of the token table, shaped [1, tokens, width]. */
export function textTower(model: Transformer): Uint8Array {
  const {graph} = model;
  const tokens = model.encoder('input');
  const last = graph.op('Gather', [tokens, graph.integers(PROMPT_TOKENS - 1)], {
    axis: 1,
  });
  const normal = model.normalise(last, 'final_layer_norm');
  return graph.encode({
    meanings: model.exactDense(normal, model.layer('head')),
  });
}
