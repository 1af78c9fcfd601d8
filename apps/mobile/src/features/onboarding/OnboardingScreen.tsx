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
      return <WelcomeStep onStart={() => goToStep('goal')} onSignIn={() => goToStep('email')} />;
    case 'email':
      return (
        <EmailStep
          email={draft.email}
          onChangeEmail={(email) => updateDraft({ email })}
          onCodeSent={(email) => goToStep('code', { email })}
          onBack={goToPreviousStep}
        />
      );
    case 'code':
      return <CodeStep email={draft.email} onBack={goToPreviousStep} />;
    default:
      return <ProfileSteps onLeave={goToPreviousStep} />;
  }
}
