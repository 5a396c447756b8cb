import { View } from 'react-native';
import { AppText } from '../../components/ui';
import { createStyles, SPACING } from '../../theme';
import { inflectNoun } from '../../utils/format';

interface Figure {
  value: string | number;
  label: string;
}

/** Large figures in equal columns, each over its label. */
export function FigureRow({ figures }: { figures: Figure[] }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {figures.map(({ value, label }, index) => (
        <View
          key={label}
          accessible
          aria-label={`${value} ${label}`}
          style={[styles.figure, index > 0 && styles.divided]}
        >
          <AppText variant="figure">{value}</AppText>
          <AppText variant="caption" color="secondaryText" maxFontSizeMultiplier={1.4}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function createCountFigure(count: number, singular: string, plural?: string): Figure {
  return { value: count, label: inflectNoun(count, singular, plural) };
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row' },
  figure: { flex: 1 },
  divided: { paddingLeft: SPACING.inset, borderLeftWidth: 1, borderLeftColor: colors.divider },
}));
