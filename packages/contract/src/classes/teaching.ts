import { EXAM_STEPS, LEVELS, localDateSchema, MISTAKE_PATTERNS } from '@coach/domain';
import { TENSES } from '@coach/spanish';
import * as v from 'valibot';
import type { Endpoints } from '../endpoint';
import { countSchema, emptySchema, localizedTextSchema, uuidSchema } from '../fields';
import { classItemKeySchema, classKeySchema, studentSchema, titleSchema } from './fields';
import { homeworkSchema } from './homework';
import { classContentSchema, displayNameSchema } from './membership';
import { quizSummarySchema } from './quizzes';

const patternSchema = v.picklist(MISTAKE_PATTERNS);
const topicSchema = v.object({ id: v.string(), title: localizedTextSchema });
const studentKeySchema = v.object({ ...classKeySchema.entries, userId: uuidSchema });

const classSummarySchema = v.object({
  id: uuidSchema,
  name: v.string(),
  code: v.string(),
  isActive: v.boolean(),
  memberLimit: countSchema,
  memberCount: countSchema,
});

const teacherClassSchema = v.object({
  ...classSummarySchema.entries,
  ...classContentSchema.entries,
  /** Those who have left and still count against memberLimit. */
  formerStudents: v.array(studentSchema),
  removedStudents: v.array(studentSchema),
  /** Those that had a player, the newest first. createdAt is null for a game of format 1. */
  finishedGames: v.array(v.object({ id: uuidSchema, title: v.string(), createdAt: v.nullable(v.string()) })),
  quizzes: v.array(v.object({ ...quizSummarySchema.entries, finishedCount: countSchema })),
  homework: v.array(v.object({ ...homeworkSchema.entries, finishedCount: countSchema })),
});

const classProgressSchema = v.object({
  students: v.array(
    v.object({
      ...studentSchema.entries,
      level: v.picklist(LEVELS),
      score: countSchema,
      streak: countSchema,
      lastActiveDate: v.nullable(localDateSchema),
      /** Unresolved patterns only. */
      mistakeCounts: v.record(patternSchema, countSchema),
      /** By exam topic id. */
      readiness: v.record(v.string(), v.object(v.entriesFromList([...EXAM_STEPS, 'percent'], countSchema))),
    }),
  ),
  /** The pattern that most students share is first. */
  patterns: v.array(v.object({ pattern: patternSchema, title: localizedTextSchema, studentCount: countSchema })),
});

/** The titles that the studio needs from the course, which is too large to bundle with it. */
const catalogSchema = v.object({
  topics: v.array(topicSchema),
  examTopics: v.array(topicSchema),
  units: v.array(v.object({ ...topicSchema.entries, level: v.picklist(LEVELS) })),
  tenses: v.array(v.object({ id: v.picklist(TENSES), name: v.string() })),
  patterns: v.array(v.object({ id: patternSchema, title: localizedTextSchema })),
});

export type Student = v.InferOutput<typeof studentSchema>;
export type StudentKey = v.InferOutput<typeof studentKeySchema>;
export type ClassSummary = v.InferOutput<typeof classSummarySchema>;
export type TeacherClass = v.InferOutput<typeof teacherClassSchema>;
export type ClassProgress = v.InferOutput<typeof classProgressSchema>;
export type CourseCatalog = v.InferOutput<typeof catalogSchema>;

export const teachingEndpoints = {
  getCourseCatalog: { method: 'GET', path: '/classes/catalog', input: emptySchema, output: catalogSchema },
  listClasses: { method: 'GET', path: '/classes', input: emptySchema, output: v.array(classSummarySchema) },
  createClass: {
    method: 'POST',
    path: '/classes',
    input: v.object({ id: uuidSchema, name: titleSchema }),
    output: emptySchema,
  },
  getClass: { method: 'GET', path: '/classes/class', input: classKeySchema, output: teacherClassSchema },
  getClassProgress: { method: 'GET', path: '/classes/progress', input: classKeySchema, output: classProgressSchema },
  replaceClassCode: { method: 'POST', path: '/classes/code', input: classKeySchema, output: emptySchema },
  closeClass: { method: 'POST', path: '/classes/close', input: classKeySchema, output: emptySchema },
  deleteClass: { method: 'POST', path: '/classes/delete', input: classKeySchema, output: emptySchema },
  removeStudent: { method: 'POST', path: '/classes/students/remove', input: studentKeySchema, output: emptySchema },
  renameStudent: {
    method: 'POST',
    path: '/classes/students/rename',
    input: v.object({ ...studentKeySchema.entries, displayName: displayNameSchema }),
    output: emptySchema,
  },
  allowRejoin: { method: 'POST', path: '/classes/students/allow', input: studentKeySchema, output: emptySchema },
  deleteClassItem: {
    method: 'POST',
    path: '/classes/items/delete',
    input: v.object({
      ...classItemKeySchema.entries,
      kind: v.picklist(['post', 'resource', 'quiz', 'homework', 'rolePlay']),
    }),
    output: emptySchema,
  },
} satisfies Endpoints;
