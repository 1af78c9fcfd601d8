import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { Button } from '@/ui/Button';

/** Shows children only once the learner asks for them. */
export function HiddenText({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  const [isShown, setIsShown] = useState(false);
  return isShown ? (
    children
  ) : (
    <Button variant="link" icon="eye-outline" label={label} onPress={() => setIsShown(true)} />
  );
}
