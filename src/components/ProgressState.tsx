import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';
import { ProgressBar } from './ProgressBar';

interface ProgressStateProps {
  icon: IconName;
  title: string;
  /** It must state the progress, for screen readers. */
  message: string;
  /** From 0 to 1. */
  progress: number;
  children?: ReactNode;
}

/** Fills a screen while the user waits for long work. */
export function ProgressState({ progress, children, ...props }: ProgressStateProps): ReactElement {
  return (
    <EmptyState {...props}>
      <ProgressBar progress={progress} style={styles.bar} />
      {children}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  bar: { alignSelf: 'center', width: 220 },
});
