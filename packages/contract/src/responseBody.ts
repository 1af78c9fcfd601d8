export async function* readTextChunks(response: Response): AsyncGenerator<string> {
  if (!response.body) return;
  const reader = response.body.getReader();
  const decoder = new TextDecoder();
  for (let result = await reader.read(); !result.done; result = await reader.read()) {
    yield decoder.decode(result.value, { stream: true });
  }
}

/** When the connection drops, Expo's fetch on Android resolves with the bytes that had arrived. */
export async function readBytes(response: Response): Promise<Uint8Array> {
  const bytes = new Uint8Array(await response.arrayBuffer());
  const contentLength = Number(response.headers.get('content-length'));
  if (bytes.length < contentLength && !response.headers.has('content-encoding'))
    throw new Error(`Content-Length is ${contentLength}, received ${bytes.length} bytes`);
  return bytes;
}

/** Calls onValue for each line as soon as it is complete. */
export async function readJsonLines(response: Response, onValue: (value: unknown) => void): Promise<void> {
  let partialLine = '';
  for await (const text of readTextChunks(response)) {
    const lines = (partialLine + text).split('\n');
    partialLine = lines.pop() ?? '';
    for (const line of lines) onValue(JSON.parse(line));
  }
  if (partialLine) throw new Error('The body ended inside a line');
}
