import type { classSocket, endpoints, ParsedInput, ServerMessage } from '@coach/contract';
import type { Dependencies } from '../../../dependencies';
import { encodeJpeg } from '../../images/encodeJpeg';
import type { ClassSocketListeners, Participant } from '../common/classRouter';
import { alertStudents } from '../common/items';
import { publishClassEvent, type ClassEvent } from '../common/events';
import { upsertItem } from '../common/queries';
import type { ClassRole } from '../common/access';

/** Enough to read the small print of an A4 worksheet. */
const IMAGE_SIDE_PIXEL_COUNT = 2048;

const REFETCH_EVENT_TYPES: Record<ClassRole, ClassEvent['type'][]> = {
  student: ['contentChanged'],
  teacher: ['contentChanged', 'studentsChanged', 'membershipEnded'],
};

export async function createPost(
  dependencies: Dependencies,
  { classId, id, body, imageBase64 }: ParsedInput<typeof endpoints.createPost>,
): Promise<void> {
  const { database, clock } = dependencies;
  const jpeg =
    imageBase64 === undefined ? null : await encodeJpeg(Buffer.from(imageBase64, 'base64'), IMAGE_SIDE_PIXEL_COUNT);
  const createdAt = clock.now();
  const isNew = await upsertItem(database, 'post', { classId, id, body, jpeg, createdAt });
  if (!isNew) return publishClassEvent(database, { type: 'contentChanged', classId });

  const post = { id, body, hasImage: jpeg !== null, createdAt: createdAt.toISOString() };
  await publishClassEvent(database, { type: 'postCreated', classId, post });
  await alertStudents(dependencies, classId, () => body);
}

export function watchClass({ role, connection }: Participant<ServerMessage<typeof classSocket>>): ClassSocketListeners {
  return {
    onOpen: () => connection.sendMessage({ type: 'changed' }),
    onEvent(event) {
      if (event.type === 'postCreated') connection.sendMessage({ type: 'post', post: event.post });
      if (REFETCH_EVENT_TYPES[role].includes(event.type)) {
        connection.sendMessage({ type: 'changed', isContentOnly: event.type === 'contentChanged' });
      }
    },
  };
}
