import { endpoints, type TeacherClass } from '@coach/contract';
import { useOutletContext } from 'react-router';

/** The queries that depend on the members of a class, or on their work. */
export const STUDENT_QUERIES = [
  endpoints.getClass,
  endpoints.getClassProgress,
  endpoints.getQuizResults,
  endpoints.listHomeworkReports,
];

export interface ClassProps {
  schoolClass: TeacherClass;
}

export interface ClassContext extends ClassProps {
  /** The game, quiz or homework in the route. Empty on other routes. */
  itemId: string;
  connectionError: Error | undefined;
}

export function useClassContext(): ClassContext {
  return useOutletContext();
}
