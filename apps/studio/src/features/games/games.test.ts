import { gameSocket } from '@coach/contract';
import { describe, expect, it } from 'vitest';
import { createStudent } from '../../../../server/test/fixtures';
import { openReadySocket, waitUntil } from '../../../../server/test/polling';
import { clickButton, listAccessibilityViolations, setUpStudio } from '../../../test/browser';

const { server, openClass, openClassWithResults } = setUpStudio();

it('runs a live game for students on real sockets', async () => {
  const { page, student, classId, code } = await openClass('play');
  const students = [student, await createStudent(server, code, 'Student 2')];
  await page.getByRole('combobox', { name: 'Ask about' }).selectOption('Presente');
  await page.getByRole('spinbutton', { name: 'Questions' }).fill('1');
  await page.getByRole('combobox', { name: 'Seconds a question' }).selectOption('60');
  await clickButton(page, 'Open lobby');
  await page.getByText('Waiting for players').waitFor();
  const { id, questions } = await server.database
    .selectFrom('classGames')
    .selectAll()
    .where('classId', '=', classId)
    .executeTakeFirst();
  const sockets = await Promise.all(students.map((user) => openReadySocket(server, user, gameSocket, { classId, id })));
  await page.getByText('2 players').waitFor();

  await page.keyboard.press('Enter');
  await page.getByText(questions[0].prompt).waitFor();
  const { answerIndex } = questions[0];
  await students[0].answerGameQuestion({ classId, id, questionIndex: 0, optionIndex: Math.abs(answerIndex - 1) });
  await students[1].answerGameQuestion({ classId, id, questionIndex: 0, optionIndex: answerIndex });
  await clickButton(page, 'Show results');

  await page.getByText('Final results').waitFor();
  expect(await page.getByRole('listitem').allTextContents()).toEqual(['Student 2 1 1000', 'Student 1 2 0']);
  await waitUntil(() =>
    expect(sockets[1].messages.at(-1).view).toMatchObject({ phase: 'finished', player: { rank: 1 } }),
  );
});

describe('the button that advances a game', () => {
  async function openLobby() {
    const page = await openClassWithResults('play/:id');
    await page.getByText('Waiting for players').waitFor();
    const advancedPhases = [];
    page.on(
      'request',
      (request) => request.url().endsWith('/advance') && advancedPhases.push(request.postDataJSON().phase),
    );
    return { page, advancedPhases };
  }

  /** Every earlier request has been sent by the time this one is answered. */
  async function endGame(page) {
    await page.getByRole('button', { name: 'End game: Week 1' }).click();
    await clickButton(page, 'End game');
    await page.getByText('Final results').waitFor();
  }

  it('counts a double click once', async () => {
    const { page, advancedPhases } = await openLobby();
    await clickButton(page, 'Start');

    await page.getByRole('button', { name: 'Show answer' }).dispatchEvent('click', { detail: 2 });
    await endGame(page);

    expect(advancedPhases).toEqual(['lobby']);
  });

  it('counts a held Enter once', async () => {
    const { page, advancedPhases } = await openLobby();
    await page.keyboard.down('Enter');
    await page.getByRole('button', { name: 'Show answer' }).waitFor();

    await page.keyboard.down('Enter');
    await endGame(page);

    expect(advancedPhases).toEqual(['lobby']);
  });
});

it('asks before a new lobby ends a running game', async () => {
  const page = await openClassWithResults('play');
  const dialogMessages = [];
  page.on('dialog', (dialog) => dialogMessages.push(dialog.message()) && dialog.dismiss());
  await page.getByRole('combobox', { name: 'Ask about' }).selectOption('Presente');

  await clickButton(page, 'Open lobby');

  expect(dialogMessages).toEqual([expect.stringContaining('“Week 1” is still running')]);
});

it('passes axe on Play in the light theme', async () => {
  const page = await openClassWithResults('play', { colorScheme: 'light' });

  expect(await listAccessibilityViolations(page, 'How it works')).toEqual([]);
});

it('passes axe on the lobby in the dark theme', async () => {
  const page = await openClassWithResults('play/:id', { colorScheme: 'dark' });

  expect(await listAccessibilityViolations(page, 'Waiting for players…')).toEqual([]);
});
