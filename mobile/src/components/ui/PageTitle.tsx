import { SPACING } from '../../theme';
import { AppText } from './AppText';
import { Column } from './Column';

interface PageTitleProps {
  title: string;
  subtitle?: string;
}

export function PageTitle({ title, subtitle }: PageTitleProps) {
  return (
    <Column gap={SPACING.tiny}>
      <AppText variant="pageTitle" role="heading">
        {title}
      </AppText>
      {subtitle !== undefined && <AppText color="secondaryText">{subtitle}</AppText>}
    </Column>
  );
}
