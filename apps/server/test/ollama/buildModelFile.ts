// Writes a tiny Llama model with random weights in the GGUF format, so that a real server can be tested with no download.
const EMBEDDING_LENGTH = 64;
const ALIGNMENT = 32;
const VALUE_TYPES = { uint32: 4, int32: 5, float32: 6, string: 8, array: 9 };

const encodeLength = (value: number) => Buffer.from(BigUint64Array.of(BigInt(value)).buffer);
const ENCODERS = {
  uint32: (value) => Buffer.from(Uint32Array.of(value).buffer),
  int32: (value) => Buffer.from(Int32Array.of(value).buffer),
  float32: (value) => Buffer.from(Float32Array.of(value).buffer),
  string: (value) => Buffer.concat([encodeLength(Buffer.byteLength(value)), Buffer.from(value)]),
};

const SPECIAL_TOKENS = ['<unk>', '<s>', '</s>'];
const TOKENS = [
  ...SPECIAL_TOKENS,
  ...Array.from({ length: 256 }, (_, byte) => `<0x${byte.toString(16).toUpperCase().padStart(2, '0')}>`),
];

const METADATA = [
  ['general.architecture', 'string', 'llama'],
  ['llama.context_length', 'uint32', 8192],
  ['llama.embedding_length', 'uint32', EMBEDDING_LENGTH],
  ['llama.feed_forward_length', 'uint32', EMBEDDING_LENGTH],
  ['llama.block_count', 'uint32', 1],
  ['llama.attention.head_count', 'uint32', 1],
  ['llama.attention.head_count_kv', 'uint32', 1],
  ['llama.attention.layer_norm_rms_epsilon', 'float32', 1e-5],
  ['tokenizer.ggml.model', 'string', 'llama'],
  ['tokenizer.ggml.tokens', 'string', TOKENS],
  ['tokenizer.ggml.scores', 'float32', TOKENS.map(() => 0)],
  // Token types: 2 is unknown, 3 is control, 6 is byte.
  ['tokenizer.ggml.token_type', 'int32', TOKENS.map((_, index) => [2, 3, 3][index] ?? 6)],
  ['tokenizer.ggml.bos_token_id', 'uint32', 1],
  ['tokenizer.ggml.eos_token_id', 'uint32', 2],
];

const getRandomWeight = () => (Math.random() - 0.5) * 0.02;

/** Favours printable ASCII, and the characters that close a JSON value, so that replies are text and end soon. */
function getTokenBias(tokenIndex: number) {
  const character = String.fromCharCode(tokenIndex - SPECIAL_TOKENS.length);
  if ('"]}'.includes(character)) return 0.25;
  return /[!-[\]-~]/.test(character) ? 0 : -3;
}

// Every embedding has 1 in its first dimension, which makes the first column of the output layer a bias.
const TENSORS = [
  { name: 'token_embd', rowCount: TOKENS.length, getWeight: (_row, column) => (column === 0 ? 1 : getRandomWeight()) },
  {
    name: 'output',
    rowCount: TOKENS.length,
    getWeight: (row, column) => (column === 0 ? getTokenBias(row) : getRandomWeight()),
  },
  ...['output_norm', 'blk.0.attn_norm', 'blk.0.ffn_norm'].map((name) => ({ name, rowCount: 1, getWeight: () => 1 })),
  ...['attn_q', 'attn_k', 'attn_v', 'attn_output', 'ffn_gate', 'ffn_up', 'ffn_down'].map((name) => ({
    name: `blk.0.${name}`,
    rowCount: EMBEDDING_LENGTH,
    getWeight: getRandomWeight,
  })),
];

function encodeMetadata([key, type, value]) {
  const header = Array.isArray(value)
    ? [ENCODERS.uint32(VALUE_TYPES.array), ENCODERS.uint32(VALUE_TYPES[type]), encodeLength(value.length)]
    : [ENCODERS.uint32(VALUE_TYPES[type])];
  return [ENCODERS.string(key), ...header, ...[value].flat().map(ENCODERS[type])];
}

export function buildModelFile() {
  const tensorInfos = [];
  let data = Buffer.alloc(0);
  for (const { name, rowCount, getWeight } of TENSORS) {
    const dimensions = rowCount === 1 ? [EMBEDDING_LENGTH] : [EMBEDDING_LENGTH, rowCount];
    tensorInfos.push(
      ENCODERS.string(`${name}.weight`),
      ENCODERS.uint32(dimensions.length),
      ...dimensions.map(encodeLength),
      ENCODERS.uint32(0),
      encodeLength(data.length),
    );
    const weights = Float32Array.from({ length: rowCount * EMBEDDING_LENGTH }, (_, index) =>
      getWeight(Math.floor(index / EMBEDDING_LENGTH), index % EMBEDDING_LENGTH),
    );
    data = Buffer.concat([data, Buffer.from(weights.buffer)]);
  }

  const header = Buffer.concat([
    Buffer.from('GGUF'),
    ENCODERS.uint32(3),
    encodeLength(TENSORS.length),
    encodeLength(METADATA.length),
    ...METADATA.flatMap(encodeMetadata),
    ...tensorInfos,
  ]);
  return Buffer.concat([header, Buffer.alloc(-header.length & (ALIGNMENT - 1)), data]);
}
