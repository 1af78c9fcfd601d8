import { accountEndpoints } from './account';
import { capsuleEndpoints } from './capsule';
import { chatEndpoints } from './chat';
import { classEndpoints } from './classes';
import { coachEndpoints } from './coach';
import { entitlementEndpoints } from './entitlements';
import { examEndpoints } from './exam';
import { imageEndpoints } from './images';
import { liveEndpoints } from './live';
import { musicEndpoints } from './music';
import { newsEndpoints } from './news';
import { purchaseEndpoints } from './purchases';
import { pushEndpoints } from './push';
import { sessionEndpoints } from './session';
import { skillEndpoints } from './skills';
import { speechEndpoints } from './speech';
import { syncEndpoints } from './sync';

export const endpoints = {
  ...accountEndpoints,
  ...capsuleEndpoints,
  ...chatEndpoints,
  ...classEndpoints,
  ...coachEndpoints,
  ...entitlementEndpoints,
  ...examEndpoints,
  ...imageEndpoints,
  ...liveEndpoints,
  ...musicEndpoints,
  ...newsEndpoints,
  ...purchaseEndpoints,
  ...pushEndpoints,
  ...sessionEndpoints,
  ...skillEndpoints,
  ...speechEndpoints,
  ...syncEndpoints,
};
