import { ApiError, MAX_UPLOAD_BYTES } from '@coach/contract';
import type { ClassResource, endpoints, ParsedInput, ResourceContent } from '@coach/contract';
import type { Database } from '../../../database/schema';
import { violatesSafetyRules } from '../../safety/rules';
import { saveClassItem } from '../common/items';

/** Phones save a file under its name, so the name must be one path segment on every file system. */
const UNSAFE_FILE_NAME_PATTERN = /^\.+|[/\\:*?"<>|%#\p{C}]/gu;

function buildColumns(content: ResourceContent): { summary: ClassResource['summary']; words?: string; file?: Buffer } {
  switch (content.kind) {
    case 'link':
      return { summary: content };
    case 'file': {
      const file = Buffer.from(content.base64, 'base64');
      if (file.length > MAX_UPLOAD_BYTES) {
        throw new ApiError(
          'payload_too_large',
          `A file has at most ${MAX_UPLOAD_BYTES} bytes, received ${file.length}`,
        );
      }
      return { summary: { kind: 'file', fileName: content.fileName.replace(UNSAFE_FILE_NAME_PATTERN, '_') }, file };
    }
    case 'wordList': {
      const words = content.words.map((word) => ({
        ...word,
        isVulgar: violatesSafetyRules(`${word.es}. ${word.meaning}`, true),
      }));
      return { summary: { kind: 'wordList', wordCount: words.length }, words: JSON.stringify(words) };
    }
  }
}

export async function createResource(
  database: Database,
  { content, ...resource }: ParsedInput<typeof endpoints.createResource>,
): Promise<void> {
  const columns = buildColumns(content);
  await saveClassItem(database, 'resource', { ...resource, ...columns, summary: JSON.stringify(columns.summary) });
}
