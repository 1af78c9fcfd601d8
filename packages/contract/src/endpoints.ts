import { chatEndpoints } from './chat';
import { entitlementEndpoints } from './entitlements';
import { sessionEndpoints } from './session';
import { speechEndpoints } from './speech';
import { syncEndpoints } from './sync';

export const endpoints = {
  ...chatEndpoints,
  ...entitlementEndpoints,
  ...sessionEndpoints,
  ...speechEndpoints,
  ...syncEndpoints,
};
