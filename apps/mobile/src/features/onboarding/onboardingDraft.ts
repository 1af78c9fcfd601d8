import type { Goal, Level, Profile } from '@coach/domain';
import type { StoredDocument } from '@/store/documents';
import { useDeviceDocument } from '@/store/useDocument';
import type { PlacementState } from './placementState';

type OnboardingStep = 'language' | 'goal' | 'date' | 'level' | 'placement' | 'email' | 'code';

/** Saved after every answer, so it survives a restart while the learner reads the sign-in code. */
interface OnboardingDraft {
  /** The steps visited. The last is the current one. */
  steps: OnboardingStep[];
  goal?: Goal;
  /** The date of the goal's trip or exam. */
  dates?: Partial<Pick<Profile, 'examDate' | 'tripDate'>>;
  placement?: PlacementState;
  /** Set when the learner accepts the result of the placement quiz. */
  level?: Level;
  email: string;
  codeLength?: number;
}

export const onboardingDocument: StoredDocument<OnboardingDraft> = {
  key: 'onboarding',
  defaultValue: { steps: ['language'], email: '' },
};

interface Onboarding {
  draft: OnboardingDraft;
  step: OnboardingStep;
  updateDraft: (changes: Partial<OnboardingDraft>) => void;
  goToStep: (step: OnboardingStep, changes?: Partial<OnboardingDraft>) => void;
  goToPreviousStep: () => void;
}

export function useOnboarding(): Onboarding {
  const [draft, setDraft] = useDeviceDocument(onboardingDocument);
  return {
    draft,
    step: draft.steps.at(-1) ?? 'language',
    updateDraft: (changes) => setDraft({ ...draft, ...changes }),
    goToStep: (step, changes) => setDraft({ ...draft, ...changes, steps: [...draft.steps, step] }),
    goToPreviousStep: () => setDraft({ ...draft, steps: draft.steps.slice(0, -1) }),
  };
}
