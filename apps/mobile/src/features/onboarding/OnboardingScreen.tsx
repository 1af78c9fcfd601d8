import type { ReactElement } from 'react';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { useOnboarding } from './onboardingDraft';
import { ProfileSteps } from './ProfileSteps';
import { WelcomeStep } from './WelcomeStep';

export function OnboardingScreen(): ReactElement {
  const { draft, step, updateDraft, goToStep, goToPreviousStep } = useOnboarding();
  switch (step) {
    case 'language':
      return (
        <WelcomeStep
          onStart={() => goToStep('goal')}
          onSignIn={(email = draft.email) => goToStep('email', { email })}
        />
      );
    case 'email':
      return (
        <EmailStep
          email={draft.email}
          onChangeEmail={(email) => updateDraft({ email })}
          onCodeSent={(email, codeLength) => goToStep('code', { email, codeLength })}
          onBack={goToPreviousStep}
        />
      );
    case 'code':
      return (
        <CodeStep
          email={draft.email}
          codeLength={draft.codeLength}
          onCodeSent={(codeLength) => updateDraft({ codeLength })}
          onBack={goToPreviousStep}
        />
      );
    default:
      return <ProfileSteps onLeave={goToPreviousStep} />;
  }
}
