import helplines from './helplines.json';

const HELPLINES_BY_REGION = new Map(Object.entries(helplines));

/** The name and number of a helpline for an ISO 3166-1 alpha-2 region. Ireland's is the default. */
export function getRegionHelpline(region: string = 'IE'): string {
  return HELPLINES_BY_REGION.get(region) ?? helplines.IE;
}
