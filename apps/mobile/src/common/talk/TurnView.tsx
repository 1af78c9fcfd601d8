import { SupportReply } from '@/common/support/SupportReply';
import { ReportOutputButton } from '@/common/reports/ReportOutputButton';
import { isSupportTurn, type Turn } from '@coach/contract';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CORNER_RADIUS, spacing, useColors } from '@/ui/theme';
import { Split } from '@/ui/Layout';
import { SpanishText } from '@/ui/Text';

export function TurnView({
  turn,
  isPartial,
  children,
}: PropsWithChildren<{ turn: Turn; isPartial?: boolean }>): ReactElement {
  const colors = useColors();
  if (isSupportTurn(turn)) return <SupportReply text={turn.text} />;

  const isCoach = turn.speaker === 'coach';
  return (
    <View
      style={[
        styles.bubble,
        isCoach ? styles.coachBubble : styles.learnerBubble,
        { backgroundColor: isCoach ? colors.surface : colors.accentSurface },
      ]}
    >
      {isCoach ? (
        <Split trailing={!isPartial && <ReportOutputButton isIconOnly source="live" text={turn.text} />}>
          <SpanishText>{turn.text}</SpanishText>
        </Split>
      ) : (
        <SpanishText color={isPartial ? 'muted' : 'text'}>{turn.text}</SpanishText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    gap: spacing.xs,
    marginTop: spacing.sm,
    marginHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: 2 * CORNER_RADIUS,
  },
  coachBubble: { marginRight: spacing.xxl, borderTopLeftRadius: 0 },
  learnerBubble: { alignSelf: 'flex-end', marginLeft: spacing.xxl, borderBottomRightRadius: 0 },
});
