import { describe, expect, it } from 'vitest';
import { createClassWithStudent } from '../../../../test/classes';
import { countOutcomes } from '../../../../test/client';
import { createTestServer, setUpSharedServer } from '../../../../test/createTestServer';
import {
  createLearner,
  createSchoolClass,
  createStudent,
  insertCharge,
  insertSubscription,
} from '../../../../test/fixtures';
import { generateClassCode } from '../teaching/service';

const server = setUpSharedServer();
const displayName = 'Student 2';

it('generates codes without 0, O, 1 or I', () => {
  expect(Array.from({ length: 500 }, generateClassCode).join('')).toMatch(/^[A-HJ-NP-Z2-9]{3000}$/);
});

describe('joining', () => {
  it('gives the Class plan and school mode, and keeps the used quota', async () => {
    const { code } = await createSchoolClass(server);
    const learner = await createLearner(server);
    await insertCharge(server, learner.userId, 'interactions', 30);

    await learner.joinClass({ code: ` ${code.toLowerCase()} `, displayName });

    expect(await learner.getEntitlements()).toMatchObject({
      plan: 'class',
      schoolMode: true,
      quotas: { interactions: { used: 30, limit: 800 }, liveSeconds: { limit: 3600 }, skillTasks: { limit: null } },
    });
  });

  it('keeps a premium learner on Premium, with the larger allowance of each kind', async () => {
    const { student } = await createClassWithStudent(server);

    await insertSubscription(server, student.userId);

    expect(await student.getEntitlements()).toMatchObject({
      plan: 'premium',
      schoolMode: true,
      quotas: { interactions: { limit: 800 }, images: { limit: 60 } },
    });
  });

  it('rate-limits after 10 incorrect codes', async () => {
    const learner = await createLearner(server);

    const outcomes = await countOutcomes(12, () => learner.joinClass({ code: 'OOOOOO', displayName }));

    expect(outcomes).toEqual({ class_not_found: 10, rate_limited: 2 });
  });

  it('rate-limits after 10 refused names', async () => {
    const learner = await createLearner(server);

    const outcomes = await countOutcomes(12, () => learner.joinClass({ code: 'OOOOOO', displayName: 'Gilipollas' }));

    expect(outcomes).toEqual({ display_name_refused: 10, rate_limited: 2 });
  });

  it('admits no more than the member limit for concurrent joins', async () => {
    const { code } = await createSchoolClass(server, 3);

    expect(await countOutcomes(8, () => createStudent(server, code))).toEqual({ ok: 3, class_full: 5 });
  });

  it.each([
    ['closeClass', 'class_inactive'],
    ['replaceClassCode', 'class_not_found'],
  ])('after %s fails with %s', async (name, errorCode) => {
    const { teacher, classId, code } = await createSchoolClass(server);

    await teacher[name]({ classId });

    await expect(createStudent(server, code)).rejects.toMatchObject({ code: errorCode });
  });

  it('refuses a second class', async () => {
    const { student } = await createClassWithStudent(server);
    const { code } = await createSchoolClass(server);

    await expect(student.joinClass({ code, displayName })).rejects.toMatchObject({ code: 'class_already_joined' });
  });

  it('refuses a removed student', async () => {
    const { teacher, student, classId, code } = await createClassWithStudent(server);

    await teacher.removeStudent({ classId, userId: student.userId });

    await expect(student.joinClass({ code, displayName })).rejects.toMatchObject({ code: 'class_removed' });
  });

  it('admits a removed student once the teacher allows it', async () => {
    const { teacher, student, classId, code } = await createClassWithStudent(server);
    await teacher.removeStudent({ classId, userId: student.userId });

    await teacher.allowRejoin({ classId, userId: student.userId });
    await student.joinClass({ code, displayName });

    expect(await student.getMyClass()).toMatchObject({ schoolClass: { id: classId, displayName } });
  });
});

describe('the end of a membership', () => {
  it.each([
    ['student', 'leaveClass'],
    ['teacher', 'closeClass'],
    ['teacher', 'deleteClass'],
  ])('ends school mode at once and the plan at the reset when the %s calls %s', async (callerName, name) => {
    const schoolClass = await createClassWithStudent(server);
    const { student, classId } = schoolClass;

    await schoolClass[callerName][name]({ classId, userId: student.userId });

    expect(await student.getEntitlements()).toMatchObject({ plan: 'class', schoolMode: false });
    server.clock.advanceDays(31);
    expect(await student.getEntitlements()).toMatchObject({ plan: 'free' });
  });

  it.each([
    [30, { class_full: 1 }],
    [31, { ok: 1 }],
  ])(
    'counts against the member limit until the plan ends: a join after %i days gives %j',
    async (dayCount, expected) => {
      const ownServer = await createTestServer();
      const { student, classId, code } = await createClassWithStudent(ownServer, 1);
      await student.leaveClass({ classId });

      ownServer.clock.advanceDays(dayCount);

      expect(await countOutcomes(1, () => createStudent(ownServer, code))).toEqual(expected);
    },
  );

  it("follows the deletion of the teacher's account", async () => {
    const { teacher, student } = await createClassWithStudent(server);

    await teacher.deleteAccount();

    expect(await student.getMyClass()).toEqual({ schoolClass: null });
  });
});

describe.each([
  ['a member', () => undefined],
  ['a learner who has left', ({ student, classId }) => student.leaveClass({ classId })],
])('the removal of %s', (_, changeMembership) => {
  async function removeOnlyStudent() {
    const schoolClass = await createClassWithStudent(server, 1);
    await changeMembership(schoolClass);
    await schoolClass.teacher.removeStudent({ classId: schoolClass.classId, userId: schoolClass.student.userId });
    return schoolClass;
  }

  it('ends the Class plan at once', async () => {
    const { student } = await removeOnlyStudent();

    expect(await student.getEntitlements()).toMatchObject({ plan: 'free', schoolMode: false });
  });

  it('admits another student to a full class at once', async () => {
    const { code } = await removeOnlyStudent();

    expect(await countOutcomes(1, () => createStudent(server, code))).toEqual({ ok: 1 });
  });
});

it('lists a learner who has left for the teacher', async () => {
  const { teacher, student, classId } = await createClassWithStudent(server);

  await student.leaveClass({ classId });

  expect((await teacher.getClass({ classId })).formerStudents).toMatchObject([{ userId: student.userId }]);
});

it("keeps the Class plan when another class's teacher sends a removal", async () => {
  const { student, classId } = await createClassWithStudent(server);
  const otherClass = await createSchoolClass(server);
  await student.leaveClass({ classId });

  await otherClass.teacher.removeStudent({ classId: otherClass.classId, userId: student.userId });

  expect(await student.getEntitlements()).toMatchObject({ plan: 'class' });
});

describe('school mode', () => {
  it('refuses a photo', async () => {
    const { student } = await createClassWithStudent(server);

    await expect(student.uploadPhoto({ base64: '' })).rejects.toMatchObject({ code: 'school_mode' });
  });
});

it('refuses a vulgar display name', async () => {
  const { code } = await createSchoolClass(server);

  await expect(createStudent(server, code, 'Gilipollas')).rejects.toThrow('display_name_refused');
});
