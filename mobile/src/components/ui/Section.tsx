import type { PropsWithChildren } from 'react';
import { SPACING } from '../../theme';
import { AppText } from './AppText';
import { Column } from './Column';

export function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Column gap={SPACING.small}>
      <AppText variant="section" role="heading">
        {title}
      </AppText>
      {children}
    </Column>
  );
}
