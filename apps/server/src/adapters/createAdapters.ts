import { createGrammarChecker } from '@coach/grammar';
import type { OptionalConfig } from '../config';
import type { Dependencies } from '../dependencies';
import { createOpenAiCompatibleModel } from './aiModel/openAiCompatible';
import { systemClock } from './clock';
import { createStableDiffusionImageGen } from './imageGen/stableDiffusion';
import { createHttpFeed } from './newsFeed/httpFeed';
import { createEspeakSpeech } from './speech/espeak';
import { createOpenAiCompatibleSpeech } from './speech/openAiCompatible';

/** The adapters that need no required setting, and so are real in development too. */
export async function createCommonAdapters(
  config: OptionalConfig,
): Promise<Pick<Dependencies, 'clock' | 'grammarChecker' | 'speech' | 'imageGen' | 'newsFeeds'>> {
  return {
    clock: systemClock,
    grammarChecker: await createGrammarChecker(),
    speech: config.SPEECH_URL
      ? createOpenAiCompatibleSpeech({
          url: config.SPEECH_URL,
          modelName: config.SPEECH_MODEL_NAME,
          voice: config.SPEECH_VOICE,
        })
      : createEspeakSpeech(),
    imageGen: config.IMAGE_GEN_URL ? createStableDiffusionImageGen({ url: config.IMAGE_GEN_URL }) : undefined,
    newsFeeds: config.NEWS_FEED_URLS.map((url) => createHttpFeed(url)),
  };
}

export function createModelAdapters(
  url: string,
  modelName: string,
  config: OptionalConfig,
): Pick<Dependencies, 'aiModel' | 'safetyModel'> {
  const apiKey = config.AI_MODEL_API_KEY;
  return {
    aiModel: createOpenAiCompatibleModel({ url, apiKey, modelName }),
    safetyModel: createOpenAiCompatibleModel({ url, apiKey, modelName: config.SAFETY_MODEL_NAME ?? modelName }),
  };
}
