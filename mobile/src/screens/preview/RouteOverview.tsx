import type { PracticeRequest, Route, RouteStatus } from '@third-exit/core/api';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { formatReviewStatus, formatSkills } from '../../components/route/routeLabels';
import { AppText, Column, Divider, Section, type IconName } from '../../components/ui';
import { useCurrentUser } from '../../context/AuthContext';
import { SPACING } from '../../theme';
import { formatKilometres, roundToMinutes } from '../../utils/format';
import { ClosePointsNotice } from './ClosePointsNotice';
import { FactRow } from './FactRow';
import { createCountFigure, FigureRow } from './FigureRow';
import { OfflineStatusRow } from './OfflineStatusRow';
import { RequestNotices, RequestSummary } from './RequestSummary';
import { RoadTypeBar } from './RoadTypeBar';
import { StartDistanceRow } from './StartDistanceRow';

const STATUS_ICONS: Record<RouteStatus, IconName> = {
  draft: 'create-outline',
  in_review: 'time-outline',
  published: 'shield-checkmark-outline',
  rejected: 'close-circle-outline',
};

interface RouteOverviewProps {
  route: Route;
  practiceRequest?: PracticeRequest;
}

/** Everything in the panel above the list of points. */
export const RouteOverview = memo(function RouteOverview({ route, practiceRequest }: RouteOverviewProps) {
  const user = useCurrentUser();
  const { facts } = route;
  return (
    <Column gap={SPACING.gutter} style={styles.overview}>
      <Column gap={SPACING.inset}>
        <Column gap={SPACING.tiny}>
          <AppText variant="detailTitle" role="heading">
            {route.title}
          </AppText>
          <FactRow
            icon={route.visibility === 'private' ? 'person-outline' : STATUS_ICONS[route.status]}
            color={route.status === 'rejected' ? 'destructive' : undefined}
            text={formatReviewStatus(route, user.id)}
          />
        </Column>
        {practiceRequest && <RequestNotices request={practiceRequest} />}
        <FigureRow
          figures={[
            { value: formatKilometres(route.distanceM), label: 'km' },
            createCountFigure(roundToMinutes(route.durationS), 'minute'),
            createCountFigure(route.points.length, 'point'),
          ]}
        />
        {practiceRequest?.state === 'ready' && <RequestSummary request={practiceRequest} />}
        <ClosePointsNotice route={route} />
        <Column>
          {route.skills.length > 0 && <FactRow icon="school-outline" text={formatSkills(route.skills)} />}
          <StartDistanceRow route={route} />
          {/* A requested route may be discarded, so it is stored only once it is accepted. */}
          {practiceRequest?.state !== 'ready' && <OfflineStatusRow route={route} />}
          <FactRow icon="information-circle-outline" text="For practice. Not an official test route." />
        </Column>
      </Column>
      <Divider />
      <Section title="What to expect">
        <RoadTypeBar distanceByRoadTypeM={facts.distanceByRoadTypeM} />
      </Section>
      <Column gap={SPACING.inset}>
        <FigureRow
          figures={[
            createCountFigure(facts.roundaboutCount, 'roundabout'),
            createCountFigure(facts.trafficLightCount, 'set of lights', 'sets of lights'),
          ]}
        />
        <FigureRow
          figures={[
            createCountFigure(facts.leftTurnCount, 'left turn'),
            createCountFigure(facts.rightTurnCount, 'right turn'),
          ]}
        />
      </Column>
      <Divider />
      <Column gap={2}>
        <AppText variant="section" role="heading">
          Point by point
        </AppText>
        <AppText variant="caption" color="secondaryText">
          Tap a point to see it up close and hear its prompt.
        </AppText>
      </Column>
    </Column>
  );
});

const styles = StyleSheet.create({
  overview: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.inset, paddingBottom: SPACING.small },
});
