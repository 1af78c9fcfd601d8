import fc from 'fast-check';
import { eventDraftArbitrary } from '../../packages/domain/test/events';

const createAction = (weight: number, type: string, fields = {}) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), ...fields }),
});

export const studyActionArbitrary = fc.oneof(
  createAction(6, 'recordEvents', { drafts: fc.array(eventDraftArbitrary, { minLength: 1, maxLength: 5 }) }),
  createAction(6, 'syncEvents'),
  createAction(2, 'killApp', { statementCount: fc.nat(10) }),
  createAction(1, 'setClock', {
    time: fc.date({ min: new Date('1970-01-01'), max: new Date('2100-01-01'), noInvalidDate: true }),
    timeZone: fc.constantFrom('Pacific/Kiritimati', 'Europe/Dublin', 'America/Sao_Paulo'),
  }),
);

export const actionArbitrary = fc.oneof(
  { weight: 15, arbitrary: studyActionArbitrary },
  createAction(2, 'sendMessage'),
  createAction(1, 'buyMinutes'),
  createAction(2, 'editAndSubmitWriting'),
);
