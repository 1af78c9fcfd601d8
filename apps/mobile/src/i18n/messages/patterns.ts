export { PATTERN_TITLES as patterns } from '@coach/content';
