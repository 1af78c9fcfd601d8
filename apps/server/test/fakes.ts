import { ApiError } from '@coach/contract';
import sharp from 'sharp';
import type { ModelRequest } from '../src/adapters/aiModel/aiModel';
import type { MailMessage } from '../src/adapters/mailer/mailer';
import type { PushMessage } from '../src/adapters/notifier/notifier';
import type { WorkQueue } from '../src/workQueue';

/** With no startTime it follows the system clock, offset by what was advanced. */
export function createFakeClock(startTime?: string) {
  let offsetMs = 0;
  return {
    now: () => new Date((startTime ? Date.parse(startTime) : Date.now()) + offsetMs),
    advanceMinutes: (minuteCount: number) => (offsetMs += minuteCount * 60_000),
    advanceDays: (dayCount: number) => (offsetMs += dayCount * 86_400_000),
  };
}

export function createFakeMailer() {
  const sentMessages: MailMessage[] = [];
  return {
    sentMessages,
    sendMail: async (message: MailMessage) => void sentMessages.push(message),
    getLastCode: (email: string) => sentMessages.findLast(({ to }) => to === email)?.text.match(/\d{6,}/)?.[0],
  };
}

/** jsonReplies holds the structured reply for each task. */
export function createFakeModel(reply = '¡Muy bien! ¿Y tú?', jsonReplies: Record<string, object> = {}) {
  const model = {
    requests: [] as ModelRequest[],
    isFailing: false,
    async *streamText(request: ModelRequest) {
      model.requests.push(request);
      if (model.isFailing) throw new ApiError('coach_unavailable');
      yield* request.jsonSchema ? [JSON.stringify(jsonReplies[request.task] ?? {})] : reply.split(/(?= )/);
    },
  };
  return model;
}

export function createFailingModel() {
  return Object.assign(createFakeModel(), { isFailing: true });
}

export function createFakeSpeech() {
  return { synthesizeSpeech: async (text: string) => Buffer.from(`audio of ${text}`) };
}

export function createTestImage(width = 8, height = 8) {
  return sharp({ create: { width, height, channels: 3, background: '#22449C' } });
}

export function createFakeImageGen() {
  return { generateImage: () => createTestImage().png().toBuffer() };
}

export function createFakeNotifier() {
  const sentMessages: PushMessage[] = [];
  return {
    sentMessages,
    async sendMessages(messages: PushMessage[]) {
      sentMessages.push(...messages);
      return [];
    },
    listUnregisteredReceiptIds: async () => [],
  };
}

/** Starts a task that holds one slot of queue until the returned function is called. */
export function occupySlot(queue: WorkQueue, options: { userId?: string } = {}) {
  let releaseSlot: () => void;
  void queue.runTask(() => new Promise<void>((resolve) => (releaseSlot = resolve)), { kind: 'task', ...options });
  return () => releaseSlot();
}
