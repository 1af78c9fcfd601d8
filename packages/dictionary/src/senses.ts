export const SENSE_SEPARATOR = '; ';

const VULGAR_LABEL_PATTERN = /(vulgar|offensive|ofensivo)\)/;

function removeVulgarText(meaning: string): string {
  return meaning
    .split(SENSE_SEPARATOR)
    .filter((sense) => !VULGAR_LABEL_PATTERN.test(sense))
    .join(SENSE_SEPARATOR);
}

/** entry without the senses that are labelled vulgar or offensive. Undefined when it has no other. */
export function removeVulgarSenses<Entry extends { en: string; pt: string }>(entry: Entry): Entry | undefined {
  if (!VULGAR_LABEL_PATTERN.test(entry.en)) return entry;
  const en = removeVulgarText(entry.en);
  return en ? { ...entry, en, pt: removeVulgarText(entry.pt) } : undefined;
}
