import { useNavigation } from '@react-navigation/native';
import type { Town } from '@third-exit/core/api';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Banner,
  Card,
  Column,
  FeedbackPressable,
  Icon,
  type IconName,
  IconTile,
  OfflineBanner,
} from '../../components/ui';
import { useCurrentUser } from '../../context/AuthContext';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme';
import { formatCount } from '../../utils/format';

export function HomeHeader({ town, routeCount }: { town: Town; routeCount: number }) {
  const navigation = useNavigation();
  const { role } = useCurrentUser();

  return (
    <Column>
      <View style={styles.titleRow}>
        <AppText variant="pageTitle" role="heading" style={styles.title}>
          {town.name}
        </AppText>
        <FeedbackPressable onPress={() => navigation.navigate('TownPicker')} style={styles.changeTown}>
          <AppText variant="captionStrong">Change town</AppText>
          <Icon name="chevron-down" size={16} />
        </FeedbackPressable>
      </View>
      <OfflineBanner consequence="Routes you've opened before still work." />
      {!town.hasMapData && <Banner message={`We don't have a map of ${town.name} yet. Try a town nearby.`} />}
      <ActionCard
        icon="trail-sign-outline"
        isAccented
        title="Ask for a practice"
        detail="A route built just for you"
        onPress={() => navigation.navigate('AskForPractice')}
      />
      {role === 'reviewer' && (
        <ActionCard
          icon="checkmark-done"
          title="Reviewer console"
          detail="Draft and review routes"
          onPress={() => navigation.navigate('ReviewerConsole')}
        />
      )}
      {routeCount > 0 && (
        <View style={styles.listTitle}>
          <AppText variant="section" role="heading">
            {formatCount(routeCount, 'practice route')}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            Checked by two reviewers. Nearest first.
          </AppText>
        </View>
      )}
    </Column>
  );
}

interface ActionCardProps {
  icon: IconName;
  isAccented?: boolean;
  title: string;
  detail: string;
  onPress: () => void;
}

function ActionCard({ icon, isAccented, title, detail, onPress }: ActionCardProps) {
  return (
    <Card aria-label={title} accessibilityHint={detail} onPress={onPress} style={styles.card}>
      <IconTile icon={icon} isAccented={isAccented} />
      <View style={styles.cardText}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="secondaryText">
          {detail}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="secondaryText" />
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
  },
  title: { flexShrink: 1 },
  changeTown: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
  card: { flexDirection: 'row', alignItems: 'center', padding: SPACING.gap },
  cardText: { flex: 1, paddingLeft: SPACING.gap },
  listTitle: { paddingTop: SPACING.inset },
});
