import type { ClassItemKey, ClassQuestion, ClassResource, GamePhase, StoredWord } from '@coach/contract';
import type { LocalDate, RolePlayCard } from '@coach/domain';
import type { Generated, JSONColumnType } from 'kysely';

export type MemberState = 'active' | 'left' | 'removed';

type ClassItem = ClassItemKey & { sequence: Generated<string> };

interface Answer {
  userId: string;
  questionIndex: number;
  optionIndex: number;
}

export interface ClassTables {
  /** memberLimit applies to each of the teacher's classes. */
  teachers: { userId: string; memberLimit: number };
  /** userId is the teacher. */
  classes: { id: string; userId: string; name: string; code: string; isActive: Generated<boolean>; createdAt: Date };
  classMembers: {
    classId: string;
    userId: string;
    displayName: string;
    state: MemberState;
    joinedAt: Date;
    /** A former member counts against the member limit until this time. */
    countedUntil: Date | null;
  };
  /** A former member keeps the Class plan until expiresAt. */
  classPlanExtensions: { userId: string; expiresAt: Date };
  classPosts: ClassItem & { body: string; jpeg: Buffer | null; createdAt: Date };
  classResources: ClassItem & {
    title: string;
    summary: JSONColumnType<ClassResource['summary']>;
    words: JSONColumnType<StoredWord[] | null, string | undefined>;
    file: Buffer | null;
  };
  classQuizzes: ClassItem & { title: string; dueDate: LocalDate | null; questions: JSONColumnType<ClassQuestion[]> };
  classQuizAnswers: Answer & { quizId: string; isCorrect: boolean; answeredAt: Date };
  classHomework: ClassItem & {
    topicId: string | null;
    unitId: string | null;
    answerCount: number;
    dueDate: LocalDate | null;
  };
  /** userId is the student who gets the comment. */
  classHomeworkComments: { homeworkId: string; userId: string; comment: string };
  classRolePlays: ClassItem & { card: JSONColumnType<RolePlayCard> };
  classGames: ClassItemKey & {
    title: string;
    questions: JSONColumnType<ClassQuestion[]>;
    questionSeconds: number;
    teamCount: number;
    phase: Generated<GamePhase>;
    questionIndex: Generated<number>;
    /** When the current question closes. null in every other phase. */
    deadline: Date | null;
    createdAt: Generated<Date | null>;
  };
  /** joinIndex decides the team. */
  classGamePlayers: { gameId: string; userId: string; joinIndex: number };
  classGameAnswers: Answer & { gameId: string; points: number };
}
