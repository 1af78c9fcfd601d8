import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Inline } from './Layout';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

/** A named part of a result. score is from 0 to 100. */
export function ScoreBar({ label, score }: { label: string; score: number }): ReactElement {
  return (
    <>
      <Inline gap="xs" style={styles.header}>
        <Text role="heading" variant="label">
          {label}
        </Text>
        <Text variant="label" color="accent">{`${score} / 100`}</Text>
      </Inline>
      <ProgressBar label={label} fraction={score / 100} />
    </>
  );
}

const styles = StyleSheet.create({ header: { justifyContent: 'space-between' } });
