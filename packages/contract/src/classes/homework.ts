import { getLocalDate, localDateSchema, type LocalDate } from '@coach/domain';
import * as v from 'valibot';
import type { Endpoints } from '../endpoint';
import { examReportSchema } from '../exam';
import {
  contentIdSchema,
  countSchema,
  createTextSchema,
  emptySchema,
  localizedTextSchema,
  uuidSchema,
} from '../fields';
import { classItemKeySchema, studentSchema } from './fields';

export const MAX_HOMEWORK_ANSWER_COUNT = 6;
export const MAX_COMMENT_LENGTH = 1000;

/** Homework is an exam topic, a unit of the course or, with neither id, a full mock. */
const assignmentEntries = {
  topicId: v.nullable(contentIdSchema),
  unitId: v.optional(v.nullable(contentIdSchema), null),
  /** How many different questions of a topic must be answered. */
  answerCount: v.optional(v.pipe(countSchema, v.minValue(1), v.maxValue(MAX_HOMEWORK_ANSWER_COUNT)), 1),
  dueDate: v.nullable(localDateSchema),
};

/** One student's work. The defaults open a response that a phone saved in format 1. */
export const submissionSchema = v.object({
  /** Of answers or, for a unit, of its lessons and its scene. */
  doneCount: v.optional(countSchema, 0),
  requiredCount: v.optional(countSchema, 1),
  /** The server's timestamp or, for a unit, which can be passed offline, the phone's local date. */
  finishedAt: v.optional(v.nullable(v.string()), null),
  /** The teacher's. */
  comment: v.optional(v.nullable(v.string()), null),
});

export const homeworkSchema = v.object({ ...assignmentEntries, id: uuidSchema, title: localizedTextSchema });

const studentReportsSchema = v.object({
  ...studentSchema.entries,
  ...submissionSchema.entries,
  /** The newest first. */
  attempts: v.array(v.object({ id: uuidSchema, createdAt: v.string(), report: examReportSchema })),
});

export type Homework = v.InferOutput<typeof homeworkSchema>;
export type Submission = v.InferOutput<typeof submissionSchema>;
export type StudentReports = v.InferOutput<typeof studentReportsSchema>;

export function isHandedInLate(finishedAt: string | null, dueDate: LocalDate | null, timeZone: string): boolean {
  if (!finishedAt || !dueDate) return false;
  return (v.is(localDateSchema, finishedAt) ? finishedAt : getLocalDate(new Date(finishedAt), timeZone)) > dueDate;
}

export const homeworkEndpoints = {
  createHomework: {
    method: 'POST',
    path: '/classes/homework',
    input: v.object({ ...classItemKeySchema.entries, ...assignmentEntries }),
    output: emptySchema,
  },
  listHomeworkReports: {
    method: 'GET',
    path: '/classes/homework/reports',
    input: classItemKeySchema,
    output: v.array(studentReportsSchema),
  },
  /** Replaces the comment for one student. null removes it. */
  saveHomeworkComment: {
    method: 'POST',
    path: '/classes/homework/comment',
    input: v.object({
      ...classItemKeySchema.entries,
      userId: uuidSchema,
      comment: v.nullable(createTextSchema(MAX_COMMENT_LENGTH)),
    }),
    output: emptySchema,
  },
} satisfies Endpoints;
