import { ApiError, MAX_UPLOAD_BYTES } from '@coach/contract';

function requireUploadSize({ size }: File): void {
  if (size > MAX_UPLOAD_BYTES) throw new ApiError('payload_too_large');
}

export function readBase64(file: File): Promise<string> {
  return new Promise((resolve, reject) => {
    requireUploadSize(file);
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split(';base64,')[1] ?? '');
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });
}

export async function readBytes(file: File): Promise<Uint8Array> {
  requireUploadSize(file);
  return new Uint8Array(await file.arrayBuffer());
}
