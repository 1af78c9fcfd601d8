async function readChunks(response: Response, onChunk: (chunk: Uint8Array) => void): Promise<void> {
  if (!response.body) return;
  const reader = response.body.getReader();
  for (let result = await reader.read(); !result.done; result = await reader.read()) onChunk(result.value);
}

export function readJson(response: Response): Promise<unknown> {
  return response.json();
}

export async function readBytes(response: Response): Promise<Uint8Array> {
  return new Uint8Array(await response.arrayBuffer());
}

/** Calls onValue for each line as soon as it has arrived whole. */
export function readJsonLines(response: Response, onValue: (value: unknown) => void): Promise<void> {
  const decoder = new TextDecoder();
  let partialLine = '';
  return readChunks(response, (chunk) => {
    const lines = (partialLine + decoder.decode(chunk, { stream: true })).split('\n');
    partialLine = lines.pop() ?? '';
    for (const line of lines) onValue(JSON.parse(line));
  });
}
