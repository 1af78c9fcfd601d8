const SENTENCE_END_PATTERN = /[.!?…\n]["»”)]*(?=\s|$)/;

/** Regroups a stream of text into sentences, which join to the same text. Each is yielded as soon as it ends. */
export async function* splitSentences(deltas: AsyncIterable<string>): AsyncGenerator<string> {
  let pendingText = '';
  for await (const delta of deltas) {
    pendingText += delta;
    let match = SENTENCE_END_PATTERN.exec(pendingText);
    while (match) {
      const endIndex = match.index + match[0].length;
      yield pendingText.slice(0, endIndex);
      pendingText = pendingText.slice(endIndex);
      match = SENTENCE_END_PATTERN.exec(pendingText);
    }
  }
  if (pendingText) yield pendingText;
}
