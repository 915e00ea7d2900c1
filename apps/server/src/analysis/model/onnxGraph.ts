import protobuf from 'protobufjs';

// The few fields of the ONNX format that these graphs use.
const ModelMessage = protobuf
  .parse(
    `syntax = "proto2";
    message Model { optional int64 irVersion = 1; optional Graph graph = 7; repeated Opset opsets = 8; }
    message Opset { optional string domain = 1; optional int64 version = 2; }
    message Graph { repeated Node nodes = 1; optional string name = 2; repeated Tensor constants = 5;
      repeated Port inputs = 11; repeated Port outputs = 12; }
    message Node { repeated string inputs = 1; repeated string outputs = 2; optional string op = 4;
      repeated Attribute attributes = 5; optional string domain = 7; }
    message Attribute { optional string name = 1; optional float float = 2; optional int64 int = 3;
      repeated int64 ints = 8; optional int32 type = 20; }
    message Tensor { repeated int64 dims = 1; optional int32 type = 2; optional string name = 8;
      optional bytes bytes = 9; repeated Entry place = 13; optional int32 isExternal = 14; }
    message Entry { optional string key = 1; optional string value = 2; }
    message Port { optional string name = 1; optional Kind kind = 2; }
    message Kind { optional TensorKind tensor = 1; }
    message TensorKind { optional int32 type = 1; }`,
  )
  .root.lookupType('Model');

const ELEMENT = {float: 1, int8: 3, int64: 7};
const ATTRIBUTE = {float: 1, int: 2, ints: 7};
const RUNTIME_DOMAIN = 'com.microsoft';
const LARGEST_INLINE_BYTES = 1024;

type Values = Float32Array | Int8Array | BigInt64Array;
type Attributes = Record<string, number | number[]>;

interface Node {
  op: string;
  inputs: string[];
  outputs: [string];
  domain?: string;
  attributes?: object[];
}

function elementType(values: Values): number {
  if (values instanceof Float32Array) return ELEMENT.float;
  return values instanceof Int8Array ? ELEMENT.int8 : ELEMENT.int64;
}

function encodeAttribute([name, value]: [string, number | number[]]) {
  if (Array.isArray(value)) return {name, ints: value, type: ATTRIBUTE.ints};
  return Number.isInteger(value)
    ? {name, int: value, type: ATTRIBUTE.int}
    : {name, float: value, type: ATTRIBUTE.float};
}

const rename = (source: string, name: string): Node => ({
  op: 'Identity',
  inputs: [source],
  outputs: [name],
});

const floatPort = (name: string) => ({
  name,
  kind: {tensor: {type: ELEMENT.float}},
});

/** Builds an ONNX graph whose large constants stream to a file beside it. */
export class OnnxGraph {
  private readonly nodes: Node[] = [];
  private readonly constants: {name: string; dims: number[]; type: number}[] =
    [];
  private bytesStored = 0;

  constructor(
    private readonly weightsFile: string,
    private readonly appendWeights?: (bytes: Uint8Array) => void,
  ) {}

  /** A finished model, to be extended or cut up in memory. Its weights stay in their file. */
  static reopen(model: Uint8Array) {
    const saved = ModelMessage.decode(model) as unknown as {
      graph: {name: string; nodes: Node[]; constants: OnnxGraph['constants']};
    };
    const {name, nodes, constants} = saved.graph;
    const graph = new OnnxGraph(name);
    const outputs: Record<string, string> = {};
    graph.constants.push(...constants);
    for (const node of nodes) {
      if (node.op === 'Identity') outputs[node.outputs[0]] = node.inputs[0]!;
      else graph.nodes.push(node);
    }
    return {graph, outputs};
  }

  last(op: string): Node {
    return this.nodes.filter(node => node.op === op).at(-1)!;
  }

  constant(values: Values, dims = [values.length]): string {
    const name = `constant${this.constants.length}`;
    const {buffer, byteOffset, byteLength} = values;
    const bytes = new Uint8Array(buffer, byteOffset, byteLength);
    this.constants.push({
      name,
      dims,
      type: elementType(values),
      ...(this.appendWeights && byteLength > LARGEST_INLINE_BYTES
        ? this.store(bytes)
        : {bytes}),
    });
    return name;
  }

  integers(...values: number[]): string {
    return this.constant(BigInt64Array.from(values, BigInt));
  }

  /** Adds a standard operator and returns the name of its result. */
  op(op: string, inputs: string[], attributes: Attributes = {}, domain = '') {
    const result = `${op}${this.nodes.length}`;
    this.nodes.push({
      op,
      domain,
      inputs,
      outputs: [result],
      attributes: Object.entries(attributes).map(encodeAttribute),
    });
    return result;
  }

  /** Adds one of ONNX Runtime's own fused operators. */
  fusedOp(op: string, inputs: string[], attributes: Attributes = {}) {
    return this.op(op, inputs, attributes, RUNTIME_DOMAIN);
  }

  /** The model that leads from the value `start` to `outputs`. Its one input is named "input". */
  encode(outputs: Record<string, string>, start = 'input'): Uint8Array {
    const nodes = Object.entries(outputs).map(([name, source]) =>
      rename(source, name),
    );
    const needed = new Set(Object.values(outputs));
    for (const node of [...this.nodes].reverse()) {
      if (!needed.has(node.outputs[0])) continue;
      nodes.unshift(node.outputs[0] === start ? rename('input', start) : node);
      nodes[0]!.inputs.forEach(input => needed.add(input));
    }
    return ModelMessage.encode({
      irVersion: 8,
      opsets: [
        {domain: '', version: 17},
        {domain: RUNTIME_DOMAIN, version: 1},
      ],
      graph: {
        name: this.weightsFile,
        nodes,
        constants: this.constants.filter(({name}) => needed.has(name)),
        inputs: [floatPort('input')],
        outputs: Object.keys(outputs).map(floatPort),
      },
    }).finish();
  }

  private store(bytes: Uint8Array) {
    const place = Object.entries({
      location: this.weightsFile,
      offset: this.bytesStored,
      length: bytes.length,
    }).map(([key, value]) => ({key, value: String(value)}));
    this.appendWeights!(bytes);
    this.bytesStored += bytes.length;
    return {place, isExternal: 1};
  }
}
