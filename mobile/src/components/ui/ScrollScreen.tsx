import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../theme';
import { PageTitle } from './PageTitle';
import { Screen, type ScreenFrameProps } from './Screen';
import { useContentPadding } from './useContentPadding';

interface ScrollScreenProps extends ScreenFrameProps {
  title?: string;
  subtitle?: string;
}

/** A screen whose title and children scroll inside the gutters, one gutter apart. */
export function ScrollScreen({ title, subtitle, children, ...frameProps }: ScrollScreenProps) {
  const contentPadding = useContentPadding();
  return (
    <Screen {...frameProps}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.content, contentPadding]}>
        {title !== undefined && <PageTitle title={title} subtitle={subtitle} />}
        {children}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: SPACING.gutter } });
