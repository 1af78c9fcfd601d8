async function readChunks(response: Response, onChunk: (chunk: Uint8Array) => void): Promise<void> {
  if (!response.body) return;
  const reader = response.body.getReader();
  for (let result = await reader.read(); !result.done; result = await reader.read()) onChunk(result.value);
}

/** When the connection drops, Expo's fetch on Android resolves with the bytes that had arrived. */
export async function readBytes(response: Response): Promise<Uint8Array> {
  const bytes = new Uint8Array(await response.arrayBuffer());
  const contentLength = Number(response.headers.get('content-length'));
  if (bytes.length < contentLength && !response.headers.has('content-encoding'))
    throw new Error(`Content-Length is ${contentLength}, received ${bytes.length} bytes`);
  return bytes;
}

/** Calls onValue for each line as soon as it has arrived whole. */
export async function readJsonLines(response: Response, onValue: (value: unknown) => void): Promise<void> {
  const decoder = new TextDecoder();
  let partialLine = '';
  await readChunks(response, (chunk) => {
    const lines = (partialLine + decoder.decode(chunk, { stream: true })).split('\n');
    partialLine = lines.pop() ?? '';
    for (const line of lines) onValue(JSON.parse(line));
  });
  if (partialLine) throw new Error('The body ended inside a line');
}
