import { findItem, getHeadword, type MeaningLang } from '@coach/content';
import type { Card } from '@coach/domain';
import { ANKI_DECK_HEADER } from '@coach/lists';
import Papa from 'papaparse';

/** With html off, Anki shows the learner's text as text. */
const FILE_HEADERS = ['#separator:tab', '#html:false', ANKI_DECK_HEADER, '#tags column:3'];

/** What a spreadsheet would evaluate, except a suffix such as -mente. */
const FORMULA_PATTERN = /^([=+@\t\r]|-.*[(|!\d])/s;

type Note = [front: string, back: string, tags: string];

function buildNote({ id, added }: Card, lang: MeaningLang): Note | undefined {
  if (added?.ownCard) {
    const { source, prompt, es, note } = added.ownCard;
    return [prompt, note ? `${es} (${note})` : es, source];
  }
  const item = findItem(id);
  return item && [getHeadword(item), `${item[lang]} (${item.example.es})`, `${item.level} ${item.topic}`];
}

/** A text file for Anki's File > Import. Fields are quoted, or a front that starts with "#" would be a comment. */
export function buildAnkiText(cards: Card[], lang: MeaningLang): string {
  const notes = cards.map((card) => buildNote(card, lang)).filter((note) => note !== undefined);
  const rows = Papa.unparse(notes, { delimiter: '\t', newline: '\n', quotes: true, escapeFormulae: FORMULA_PATTERN });
  return [...FILE_HEADERS, rows].join('\n');
}
