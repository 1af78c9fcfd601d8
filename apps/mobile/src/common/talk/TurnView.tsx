import { SupportReply } from '@/common/support/SupportReply';
import { ReportOutputButton } from '@/common/reports/ReportOutputButton';
import { isSupportTurn, type Turn } from '@coach/contract';
import type { PropsWithChildren, ReactElement } from 'react';
import { Icon } from '@/ui/Icon';
import { Block, Split } from '@/ui/Layout';
import { SpanishText } from '@/ui/Text';

export function TurnView({
  turn,
  isPartial,
  children,
}: PropsWithChildren<{ turn: Turn; isPartial?: boolean }>): ReactElement {
  if (isSupportTurn(turn)) return <SupportReply text={turn.text} />;

  const isCoach = turn.speaker === 'coach';
  return (
    <Block
      hasRule
      gap="xs"
      background={isCoach ? 'accentSurface' : undefined}
      margin={<Icon name={isCoach ? 'account-voice' : 'account-outline'} color={isCoach ? 'accent' : 'muted'} />}
    >
      <Split trailing={isCoach && !isPartial && <ReportOutputButton isIconOnly source="live" text={turn.text} />}>
        <SpanishText color={isPartial && !isCoach ? 'muted' : 'text'}>{turn.text}</SpanishText>
      </Split>
      {children}
    </Block>
  );
}
