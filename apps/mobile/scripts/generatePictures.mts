// Writes the SVG markup of each picture and portrait that the app uses: npm run generate:pictures
import { writeFileSync } from 'node:fs';
import { createAvatar } from '@dicebear/core';
import * as openPeeps from '@dicebear/open-peeps';
import { icons as openMoji } from '@iconify-json/openmoji';
import pictureNames from '../src/common/pictures/pictureNames.json';
import portraitOptions from './portraits.json';

/** The theme colour that replaces each colour of OpenMoji's palette. Any other colour becomes stone. */
const SOURCE_COLORS = {
  text: ['#000'],
  page: ['#fff'],
  rose: ['#ea5a47', '#d22f27', '#781e32', '#e67a94', '#ffa7c0'],
  apricot: ['#f4aa41', '#e27022'],
  sand: ['#fcea2b', '#f1b31c'],
  sage: ['#b1cc33', '#5c9e31', '#186648'],
  sky: ['#92d3f5', '#61b2e4', '#1e50a0'],
  lilac: ['#b399c8', '#8967aa'],
  clay: ['#a57939', '#6a462f'],
  border: ['#3f3f3f'],
};

function findColorName(sourceColor: string): string {
  return Object.entries(SOURCE_COLORS).find(([, colors]) => colors.includes(sourceColor))?.[0] ?? 'stone';
}

/** Each colour becomes a theme colour's name in braces. */
function buildPicture(name: string): string {
  const body = openMoji.icons[name]?.body;
  if (!body) throw new Error(`OpenMoji has no picture named ${name}`);
  return body.replace(/"(#[\da-f]{3,6})"/gi, (_, color: string) => `"{${findColorName(color.toLowerCase())}}"`);
}

function buildPortrait(options: object): string {
  const svg = createAvatar(openPeeps, {
    ...options,
    scale: 92,
    translateX: -3,
    translateY: 5,
    facialHairProbability: 100,
    accessoriesProbability: 100,
    maskProbability: 0,
  });
  // react-native-svg has no metadata element. The credit is in the app's settings.
  return svg.toString().replace(/<metadata.*<\/metadata>/, '');
}

function writeAsset(fileName: string, entries: string[][]): void {
  writeFileSync(
    new URL(`../src/ui/generated/${fileName}`, import.meta.url),
    `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`,
  );
}

const names = new Set(Object.values(pictureNames).flatMap((group) => Object.values(group)));
writeAsset(
  'pictures.json',
  [...names].sort().map((name) => [name, buildPicture(name)]),
);
writeAsset(
  'portraits.json',
  Object.entries(portraitOptions).map(([id, options]) => [id, buildPortrait(options)]),
);
