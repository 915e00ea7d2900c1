import type {OnnxGraph} from './onnxGraph';
import {quantise, spread, SPREAD_BLOCK, type Dense} from './quantise';
import type {ReadTensor} from './safetensors';
import {DEPTH, HEADS, WIDTH} from './siglip';

const HEAD_WIDTH = WIDTH / HEADS;

/** Adds SigLIP's layers to a graph. Values are shaped [batch, tokens, width]. */
export class Transformer {
  constructor(
    readonly graph: OnnxGraph,
    readonly read: ReadTensor,
  ) {}

  layer(name: string): Dense {
    return {
      weight: this.read(`${name}.weight`),
      bias: this.read(`${name}.bias`),
    };
  }

  normalise(input: string, name: string): string {
    const {graph} = this;
    const {weight, bias} = this.layer(name);
    return graph.op(
      'LayerNormalization',
      [input, graph.constant(weight), graph.constant(bias)],
      {epsilon: 1e-6},
    );
  }

  exactDense(input: string, {weight, bias}: Dense): string {
    const {graph} = this;
    const rows = graph.constant(weight, [
      bias.length,
      weight.length / bias.length,
    ]);
    const product = graph.fusedOp('FusedMatMul', [input, rows], {transB: 1});
    return graph.op('Add', [product, graph.constant(bias)]);
  }

  /** Readies an input for 8-bit layers, each token on its own scale. */
  private byteDense(input: string): (name: string) => string {
    const {graph} = this;
    const identity = new Float32Array(SPREAD_BLOCK ** 2).map((_, at) =>
      Number(at % (SPREAD_BLOCK + 1) === 0),
    );
    const blocks = graph.op('MatMul', [
      graph.op('Reshape', [input, graph.integers(0, 0, -1, SPREAD_BLOCK)]),
      graph.constant(spread(identity), [SPREAD_BLOCK, SPREAD_BLOCK]),
    ]);
    const even = graph.op('Reshape', [blocks, graph.integers(0, 0, -1)]);
    const peak = graph.op('ReduceMax', [graph.op('Abs', [even])], {axes: [-1]});
    const scaled = graph.op('Div', [even, peak]);

    return name => {
      const dense = this.layer(name);
      const {bytes, scales, dims} = quantise(dense);
      const product = graph.fusedOp('DynamicQuantizeMatMul', [
        scaled,
        graph.constant(bytes, dims),
        graph.constant(scales),
      ]);
      return graph.op('Add', [
        graph.op('Mul', [product, peak]),
        graph.constant(dense.bias),
      ]);
    };
  }

  attend(query: string, key: string, value: string): string {
    const {graph} = this;
    const headShape = graph.integers(0, 0, HEADS, HEAD_WIDTH);
    const byHead = (input: string, perm = [0, 2, 1, 3]) =>
      graph.op('Transpose', [graph.op('Reshape', [input, headShape])], {perm});
    const scores = graph.fusedOp(
      'FusedMatMul',
      [byHead(query), byHead(key, [0, 2, 3, 1])],
      {alpha: HEAD_WIDTH ** -0.5},
    );
    const shares = graph.op('Softmax', [scores]);
    const mixed = graph.op('MatMul', [shares, byHead(value)]);
    return graph.op('Reshape', [
      graph.op('Transpose', [mixed], {perm: [0, 2, 1, 3]}),
      graph.integers(0, 0, WIDTH),
    ]);
  }

  feedForward(input: string, norm: string, mlp: string): string {
    const {graph} = this;
    const wide = this.byteDense(this.normalise(input, norm))(`${mlp}.fc1`);
    const active = graph.fusedOp('FastGelu', [wide]);
    return graph.op('Add', [input, this.byteDense(active)(`${mlp}.fc2`)]);
  }

  /** Adds positions to the tokens, then runs every layer. */
  encoder(embedded: string): string {
    const {graph} = this;
    const positions = this.read('embeddings.position_embedding.weight');
    let tokens = graph.op('Add', [
      embedded,
      graph.constant(positions, [positions.length / WIDTH, WIDTH]),
    ]);
    for (let depth = 0; depth < DEPTH; depth++) {
      const name = `encoder.layers.${depth}`;
      const project = this.byteDense(
        this.normalise(tokens, `${name}.layer_norm1`),
      );
      const attended = this.attend(
        project(`${name}.self_attn.q_proj`),
        project(`${name}.self_attn.k_proj`),
        project(`${name}.self_attn.v_proj`),
      );
      const change = this.byteDense(attended)(`${name}.self_attn.out_proj`);
      tokens = this.feedForward(
        graph.op('Add', [tokens, change]),
        `${name}.layer_norm2`,
        `${name}.mlp`,
      );
    }
    return tokens;
  }
}
