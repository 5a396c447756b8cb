import type { RouteSummary } from '@third-exit/core/api';
import { THUMBNAIL_HEIGHT_PT } from '@third-exit/core/map';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../theme';
import { formatDistanceAndDuration } from '../../utils/format';
import { MapCredit } from '../map/MapCredit';
import { MapThumbnail } from '../map/MapThumbnail';
import { AppText, Card, Column, Skeleton } from '../ui';
import { formatSkills } from './routeLabels';

interface RouteCardProps {
  route: RouteSummary;
  onPress: () => void;
  /** A further line of text, such as who saved the route. */
  note?: string;
  /** A control over the top right corner of the thumbnail. */
  accessory?: ReactNode;
}

export function RouteCard({ route, onPress, note, accessory }: RouteCardProps) {
  const figures = formatDistanceAndDuration(route);
  const skills = formatSkills(route.skills);
  return (
    <View>
      <Card
        aria-label={[route.title, figures, skills, note].filter(Boolean).join('. ')}
        onPress={() => onPress()}
        style={styles.card}
      >
        <View style={styles.thumbnail}>
          <MapThumbnail route={route} />
          <MapCredit />
        </View>
        <Column gap={2} style={styles.text}>
          <AppText variant="section">{route.title}</AppText>
          <AppText style={styles.figures}>{figures}</AppText>
          {skills !== '' && (
            <AppText variant="caption" color="secondaryText">
              {skills}
            </AppText>
          )}
          {note !== undefined && (
            <AppText variant="captionStrong" numberOfLines={3} style={styles.note}>
              {note}
            </AppText>
          )}
        </Column>
      </Card>
      {/* A screen reader cannot reach a control inside another, so this is a sibling of the card. */}
      {accessory && <View style={styles.accessory}>{accessory}</View>}
    </View>
  );
}

export function RouteCardSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <Skeleton height={THUMBNAIL_HEIGHT_PT} radius={RADIUS.card} />
      <Column gap={SPACING.small} style={styles.text}>
        <Skeleton width="70%" height={18} />
        <Skeleton width="40%" height={16} />
        <Skeleton width="55%" height={14} />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  thumbnail: {
    height: THUMBNAIL_HEIGHT_PT,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: SPACING.tiny,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.card - 1,
    borderTopRightRadius: RADIUS.card - 1,
  },
  text: { paddingHorizontal: SPACING.inset, paddingTop: SPACING.gap, paddingBottom: SPACING.inset },
  figures: { fontVariant: ['tabular-nums'] },
  note: { marginTop: SPACING.tiny },
  accessory: { position: 'absolute', top: SPACING.gap, right: SPACING.gap },
});
