import { chatEndpoints } from './chat';
import { classEndpoints } from './classes';
import { coachEndpoints } from './coach';
import { entitlementEndpoints } from './entitlements';
import { examEndpoints } from './exam';
import { imageEndpoints } from './images';
import { liveEndpoints } from './live';
import { pushEndpoints } from './push';
import { sessionEndpoints } from './session';
import { skillEndpoints } from './skills';
import { speechEndpoints } from './speech';
import { syncEndpoints } from './sync';

export const endpoints = {
  ...chatEndpoints,
  ...classEndpoints,
  ...coachEndpoints,
  ...entitlementEndpoints,
  ...examEndpoints,
  ...imageEndpoints,
  ...liveEndpoints,
  ...pushEndpoints,
  ...sessionEndpoints,
  ...skillEndpoints,
  ...speechEndpoints,
  ...syncEndpoints,
};
