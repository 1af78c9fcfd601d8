import type { MistakePattern } from '@coach/domain';
import patternTitles from '../data/patterns.json';
import type { LocalizedText } from './schemas';

export const PATTERN_TITLES: Record<MistakePattern, LocalizedText> = patternTitles;
