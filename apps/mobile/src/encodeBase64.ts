/** A multiple of 3, so that only the last chunk is padded, and few enough bytes to pass as arguments. */
const CHUNK_BYTES = 3 * 4096;

export function encodeBase64(bytes: Uint8Array): string {
  const chunks: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    chunks.push(btoa(String.fromCharCode(...bytes.subarray(offset, offset + CHUNK_BYTES))));
  }
  return chunks.join('');
}
