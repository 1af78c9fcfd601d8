import { createTestDevice } from '@test/createTestDevice';
import { buildAdditionDrafts, listCards } from './cards';
import { recordEvents } from './events';
import { openLearnerStore } from './openStores';

const createOwnCard = (prompt) => ({ source: 'word', es: 'el banco', prompt });

function createPhone() {
  const device = createTestDevice();
  const store = openLearnerStore(device, 'learner');
  return {
    record: (draft) => recordEvents(store, device, [draft]),
    addCard: (prompt) => recordEvents(store, device, buildAdditionDrafts(store, [{ ownCard: createOwnCard(prompt) }])),
    listPrompts: () =>
      listCards(store)
        .map(({ added }) => added.ownCard.prompt)
        .sort(),
  };
}

it('keeps two meanings of one word as two cards', () => {
  const phone = createPhone();

  phone.addCard('bank');
  phone.addCard('bench');

  expect(phone.listPrompts()).toEqual(['bank', 'bench']);
});

it('gives a card the same id on two phones', () => {
  const [[firstEvent], [secondEvent]] = [createPhone().addCard('bank'), createPhone().addCard('bank')];

  expect(firstEvent.cardId).toBe(secondEvent.cardId);
});

it('recognizes a card that has an id of format 1', () => {
  const phone = createPhone();
  phone.record({ type: 'cardAdded', cardId: 'word:el banco', ownCard: createOwnCard('bank') });

  expect(phone.addCard('bank')).toEqual([]);
});

it('keeps an edited card when its original text is added again', () => {
  const phone = createPhone();
  const [{ cardId }] = phone.addCard('bank');
  phone.record({ type: 'cardAdded', cardId, ownCard: createOwnCard('bench') });

  phone.addCard('bank');

  expect(phone.listPrompts()).toEqual(['bank', 'bench']);
});
