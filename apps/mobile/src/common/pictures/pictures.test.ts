import { findItem, listLessonScripts, listScenarios, listScenes, listTopics, listUnits } from '@coach/content';
import { LEVELS } from '@coach/domain';
import { parse } from 'react-native-svg';
import pictures from '@/ui/generated/pictures.json';
import portraits from '@/ui/generated/portraits.json';
import pictureNames from './pictureNames.json';

it('bundles exactly the pictures that are used', () => {
  const usedNames = new Set(Object.values(pictureNames).flatMap(Object.values));

  expect(Object.keys(pictures)).toEqual([...usedNames].sort());
});

it.each([
  ['topics', 'topics', listTopics()],
  ['scenarios', 'scenes', listScenarios()],
  ['units', 'scenes', LEVELS.flatMap(listUnits)],
])('has a picture for all %s', (_, group, entries) => {
  expect(entries.filter(({ id }) => !pictureNames[group][id]).map(({ id }) => id)).toEqual([]);
});

it('names only items that exist', () => {
  expect(Object.keys(pictureNames.items).filter((id) => !findItem(id))).toEqual([]);
});

it('has a portrait for every speaker', () => {
  const speakerIds = [
    ...LEVELS.flatMap(listLessonScripts).flatMap(({ dialogue }) => dialogue.map(({ speaker }) => speaker)),
    ...LEVELS.flatMap(listScenes).map(({ character }) => character),
    ...listScenarios().map(({ portrait }) => portrait),
  ];

  expect([...new Set(speakerIds)].filter((id) => !portraits[id])).toEqual([]);
});

it('has only markup that react-native-svg parses', () => {
  const documents = [...Object.values(pictures).map((body) => `<svg>${body}</svg>`), ...Object.values(portraits)];

  expect(documents.filter((xml) => !parse(xml)?.children.length)).toEqual([]);
});
