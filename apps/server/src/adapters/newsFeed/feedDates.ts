const ENGLISH_MONTHS: Partial<Record<string, string>> = { ene: 'jan', abr: 'apr', ago: 'aug', set: 'sep', dic: 'dec' };

/** Date knows only the zones of RFC 822, which are UT and those of the United States. */
const ZONE_OFFSETS: Partial<Record<string, string>> = {
  WET: '+0000',
  WEST: '+0100',
  CET: '+0100',
  CEST: '+0200',
  ART: '-0300',
  UYT: '-0300',
  CLST: '-0300',
  CLT: '-0400',
  VET: '-0400',
  BOT: '-0400',
  COT: '-0500',
  ECT: '-0500',
  PET: '-0500',
};

const RFC_822_PATTERN = /(\d{1,2}) (?:de )?([a-z]{3})[a-z.]* (?:de )?(\d{2,4}),? ([\d:]+) ?(.*)/i;

/** Reads ISO 8601, and RFC 822 in English or Spanish. The weekday is dropped, since Date would read "mar" as March. */
export function parseFeedDate(text: string): Date {
  const [, day, month = '', year, time, zone = ''] = RFC_822_PATTERN.exec(text.trim()) ?? [];
  if (!day) return new Date(text);
  const englishMonth = ENGLISH_MONTHS[month.toLowerCase()] ?? month;
  return new Date(`${day} ${englishMonth} ${year} ${time} ${ZONE_OFFSETS[zone] ?? (zone || 'UT')}`);
}
