import countries from '../data/emergencyNumbers.json';
import type { LocalizedText } from './schemas';

export interface EmergencyCountry {
  /** ISO 3166-1 alpha-2. */
  region: string;
  name: LocalizedText;
  /** For every emergency or, beside ambulanceNumber, for the police. */
  number: string;
  ambulanceNumber?: string;
}

export const EMERGENCY_COUNTRIES: EmergencyCountry[] = countries;
