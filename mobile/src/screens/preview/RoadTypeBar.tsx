import { ROAD_TYPES, type RouteFacts } from '@third-exit/core/api';
import { StyleSheet, View } from 'react-native';
import { ROAD_TYPE_LABELS } from '../../components/route/routeLabels';
import { AppText, Column } from '../../components/ui';
import { RADIUS, ROAD_TYPE_COLORS, SPACING } from '../../theme';
import { formatDistance } from '../../utils/format';

/** A shorter distance would be shown as "0 m". */
const MIN_DISTANCE_M = 5;

/** The share of each road type in the route, from the quietest to the busiest, with a legend. */
export function RoadTypeBar({ distanceByRoadTypeM }: Pick<RouteFacts, 'distanceByRoadTypeM'>) {
  const roadTypes = ROAD_TYPES.filter((roadType) => distanceByRoadTypeM[roadType] >= MIN_DISTANCE_M);
  return (
    <Column gap={SPACING.small}>
      <View style={styles.bar}>
        {roadTypes.map((roadType) => (
          <View
            key={roadType}
            style={[
              styles.segment,
              { flexGrow: distanceByRoadTypeM[roadType], backgroundColor: ROAD_TYPE_COLORS[roadType] },
            ]}
          />
        ))}
      </View>
      {roadTypes.map((roadType) => (
        <View key={roadType} accessible style={styles.legendRow}>
          <View style={[styles.swatch, { backgroundColor: ROAD_TYPE_COLORS[roadType] }]} />
          <View style={styles.legendText}>
            <AppText>{ROAD_TYPE_LABELS[roadType]}</AppText>
            <AppText color="secondaryText" style={styles.distance}>
              {formatDistance(distanceByRoadTypeM[roadType])}
            </AppText>
          </View>
        </View>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: 10,
    flexDirection: 'row',
    gap: 2,
    marginVertical: SPACING.tiny,
    overflow: 'hidden',
    borderRadius: RADIUS.round,
  },
  segment: { minWidth: 4 },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  swatch: { width: 10, height: 10, borderRadius: RADIUS.round },
  legendText: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
  },
  distance: { fontVariant: ['tabular-nums'] },
});
