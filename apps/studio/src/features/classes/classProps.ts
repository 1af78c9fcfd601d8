import type { TeacherClass } from '@coach/contract';

export interface ClassProps {
  schoolClass: TeacherClass;
}

export interface ClassItemProps extends ClassProps {
  itemId: string;
}
