import { expect, it } from 'vitest';
import { createClassWithStudent } from '../../../../test/classes';
import { setUpSharedServer } from '../../../../test/createTestServer';
import { createSchoolClass, createStudent } from '../../../../test/fixtures';

const server = setUpSharedServer();

it.each(['Seán B', 'sean b', 'Seán  B.'])('refuses "%s" in a class with a Seán B', async (displayName) => {
  const { code } = await createSchoolClass(server);
  await createStudent(server, code, 'Seán B');

  await expect(createStudent(server, code, displayName)).rejects.toThrow('display_name_taken');
});

it('lets the teacher rename a student', async () => {
  const { teacher, student, classId } = await createClassWithStudent(server);

  await teacher.renameStudent({ classId, userId: student.userId, displayName: 'Ben K' });

  expect((await student.getMyClass()).schoolClass.displayName).toBe('Ben K');
});

it("refuses to rename a student to a classmate's name", async () => {
  const { teacher, student, classId, code } = await createClassWithStudent(server);
  await createStudent(server, code, 'Ben');

  await expect(teacher.renameStudent({ classId, userId: student.userId, displayName: 'Ben' })).rejects.toThrow(
    'display_name_taken',
  );
});
