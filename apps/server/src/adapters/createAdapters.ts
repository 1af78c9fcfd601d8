import { createGrammarChecker } from '@coach/grammar';
import type { OptionalConfig } from '../config';
import type { Dependencies } from '../dependencies';
import { keepModelLoaded } from './aiModel/keepModelLoaded';
import { createModelQueue } from './aiModel/modelQueue';
import { createOpenAiCompatibleModel } from './aiModel/openAiCompatible';
import { systemClock } from './clock';
import { createStableDiffusionImageGen } from './imageGen/stableDiffusion';
import { createHttpFeed } from './newsFeed/httpFeed';
import { createClipQueue } from './speech/clipQueue';
import { createEspeakSpeech } from './speech/espeak';
import { createOpenAiCompatibleSpeech } from './speech/openAiCompatible';

function createSpeech({
  SPEECH_URL: url,
  SPEECH_MODEL_NAME: modelName,
  SPEECH_VOICE: voice,
  SPEECH_VOICE_LATIN_AMERICA: latinAmericanVoice,
}: OptionalConfig): Dependencies['speech'] {
  if (!url) return createEspeakSpeech();
  // Speech servers default to an English voice, and have no Spanish voice name in common.
  if (!voice) throw new Error('Invalid configuration: SPEECH_VOICE is required when SPEECH_URL is set');
  return createOpenAiCompatibleSpeech({
    url,
    modelName,
    voices: { spain: voice, latinAmerica: latinAmericanVoice ?? voice },
  });
}

/** The adapters that need no required setting, and so are real in development too. */
export async function createCommonAdapters(
  config: OptionalConfig,
): Promise<Pick<Dependencies, 'clock' | 'grammarChecker' | 'speech' | 'clipQueue' | 'imageGen' | 'newsFeeds'>> {
  return {
    clock: systemClock,
    speech: createSpeech(config),
    clipQueue: createClipQueue(),
    grammarChecker: await createGrammarChecker(),
    imageGen: config.IMAGE_GEN_URL ? createStableDiffusionImageGen({ url: config.IMAGE_GEN_URL }) : undefined,
    newsFeeds: config.NEWS_FEED_URLS.map((url) => createHttpFeed(url)),
  };
}

export function createModelAdapters(
  url: string,
  modelName: string,
  config: OptionalConfig,
): Pick<Dependencies, 'aiModel' | 'safetyModel' | 'modelQueue'> {
  const apiKey = config.AI_MODEL_API_KEY;
  return {
    aiModel: createOpenAiCompatibleModel({ url, apiKey, modelName }),
    safetyModel: createOpenAiCompatibleModel({ url, apiKey, modelName: config.SAFETY_MODEL_NAME ?? modelName }),
    modelQueue: createModelQueue(config.AI_MODEL_CONCURRENCY),
  };
}

export function keepModelsLoaded({ aiModel, safetyModel, logger }: Dependencies, config: OptionalConfig): void {
  keepModelLoaded(aiModel, logger);
  if (safetyModel && config.SAFETY_MODEL_NAME) keepModelLoaded(safetyModel, logger);
}
