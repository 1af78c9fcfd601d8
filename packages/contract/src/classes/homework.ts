import { localDateSchema } from '@coach/domain';
import * as v from 'valibot';
import type { Endpoints } from '../endpoint';
import { examReportSchema } from '../exam';
import { contentIdSchema, emptySchema, localizedTextSchema, uuidSchema } from '../fields';
import { classItemKeySchema, studentSchema } from './fields';

/** A null topicId is a full mock. */
const assignmentEntries = { topicId: v.nullable(contentIdSchema), dueDate: v.nullable(localDateSchema) };

export const homeworkSchema = v.object({ ...assignmentEntries, id: uuidSchema, title: localizedTextSchema });

const studentReportsSchema = v.object({
  ...studentSchema.entries,
  /** The newest first. */
  attempts: v.array(v.object({ id: uuidSchema, createdAt: v.string(), report: examReportSchema })),
});

export type Homework = v.InferOutput<typeof homeworkSchema>;
export type StudentReports = v.InferOutput<typeof studentReportsSchema>;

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
} satisfies Endpoints;
