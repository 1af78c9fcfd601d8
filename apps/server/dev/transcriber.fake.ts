import { PCM_BYTES_PER_MS } from '@coach/contract';
import { normalizeWords } from '@coach/spanish';
import { joinWords, type RecognizedWord, type Transcriber } from '../src/adapters/transcriber/transcriber';

const DEFAULT_LINE = 'me llamo alex y vivo en una ciudad pequeña con mi familia';
const WRONG_ARTICLES: Record<string, string> = { la: 'el', una: 'un' };

const MIN_SOUND_AMPLITUDE = 1000;
/** A shorter sound, such as a click or the end of the coach's voice, is no word. */
const MIN_SOUND_MS = 200;
const MS_PER_WORD = 300;
/** Vosk closes a segment by itself after 1 to 2 s of silence. */
const SEGMENT_SILENCE_MS = 1500;
const UNCLEAR_WORD_CONFIDENCE = 0.6;

function hasSound(pcm: Buffer): boolean {
  for (let offset = 0; offset < pcm.length; offset += 2)
    if (Math.abs(pcm.readInt16LE(offset)) > MIN_SOUND_AMPLITUDE) return true;
  return false;
}

function spreadWords(line: string, startMs: number, endMs: number): RecognizedWord[] {
  const words = line.split(' ').filter(Boolean);
  const getTimeMs = (wordIndex: number): number => Math.round(startMs + ((endMs - startMs) * wordIndex) / words.length);
  return words.map((word, index) => ({
    text: word.replace('?', ''),
    startMs: getTimeMs(index),
    endMs: getTimeMs(index + 1),
    confidence: word.endsWith('?') ? UNCLEAR_WORD_CONFIDENCE : 1,
  }));
}

/**
 * Recognizes nothing: each segment with sound is the next line of script. As with Vosk, a partial result lags the
 * audio, and a segment stays open until a flush or a long silence. A word that ends in "?" gets a low confidence.
 */
export function createScriptedTranscriber(script: string[], linesPerStream = 1): Transcriber {
  let nextLineIndex = 0;
  return {
    openStream({ onPartial, onSegment }) {
      let audioMs = 0;
      let lineCount = 0;
      let segment: { startMs: number; endMs: number; line?: string } | undefined;

      function takeLine(): string {
        return (lineCount++ < linesPerStream && script[nextLineIndex++ % script.length]) || '';
      }

      function listWords(): RecognizedWord[] {
        return segment?.line ? spreadWords(segment.line, segment.startMs, segment.endMs) : [];
      }

      function closeSegment(): void {
        onSegment(listWords());
        segment = undefined;
      }

      return {
        sendAudio(pcm) {
          const startMs = audioMs;
          audioMs += pcm.length / PCM_BYTES_PER_MS;
          if (hasSound(pcm)) segment = { startMs, ...segment, endMs: audioMs };
          if (!segment) return onPartial?.('');
          if (audioMs - segment.endMs >= SEGMENT_SILENCE_MS) return closeSegment();

          if (segment.endMs - segment.startMs >= MIN_SOUND_MS) segment.line ??= takeLine();
          onPartial?.(joinWords(listWords().slice(0, Math.floor((audioMs - segment.startMs) / MS_PER_WORD))));
        },
        flush: async () => closeSegment(),
        close: () => undefined,
      };
    },
  };
}

/** Recognizes nothing: any sound is the stream's expectedText, with its first feminine article in the wrong gender. */
export function createStandInTranscriber(): Transcriber {
  return {
    openStream(options) {
      const words = normalizeWords(options.expectedText || DEFAULT_LINE).split(' ');
      const articleIndex = words.findIndex((word) => Object.hasOwn(WRONG_ARTICLES, word));
      const line = words.map((word, index) => (index === articleIndex ? WRONG_ARTICLES[word] : word)).join(' ');
      return createScriptedTranscriber([line]).openStream(options);
    },
  };
}
