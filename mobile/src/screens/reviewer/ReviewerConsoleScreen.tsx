import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, EmptyState, Icon, type IconName } from '../../components/ui';
import { useDrafts, useReviewQueue } from '../../hooks/queries/useReviewerRoutes';
import { createStyles, FONTS, MIN_TOUCH_SIZE, useTheme } from '../../theme';
import { ReviewerRouteList } from './ReviewerRouteList';

const TAB_BAR_HEIGHT = 60;

const Tabs = createBottomTabNavigator<{ MyDrafts: undefined; AwaitingReview: undefined }>();

export function ReviewerConsoleScreen() {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const queuedCount = useReviewQueue().data?.length;
  return (
    <Tabs.Navigator
      backBehavior="none"
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.text,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarStyle: [styles.tabBar, { height: TAB_BAR_HEIGHT + insets.bottom }],
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: styles.badge,
      }}
    >
      <Tabs.Screen
        name="MyDrafts"
        component={MyDraftsTab}
        options={getTabOptions('My drafts', 'create', 'create-outline')}
      />
      <Tabs.Screen
        name="AwaitingReview"
        component={AwaitingReviewTab}
        options={{
          ...getTabOptions('Awaiting review', 'file-tray-full', 'file-tray-full-outline'),
          tabBarBadge: queuedCount || undefined,
        }}
      />
    </Tabs.Navigator>
  );
}

function getTabOptions(title: string, activeIcon: IconName, inactiveIcon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? activeIcon : inactiveIcon} size={24} color={focused ? 'text' : 'secondaryText'} />
    ),
  };
}

function MyDraftsTab() {
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <ReviewerRouteList
      title="My drafts"
      query={useDrafts()}
      headerActions={
        <Button
          label="New draft"
          icon="add"
          onPress={() => navigation.navigate('DraftEditor', {})}
          style={styles.headerButton}
        />
      }
      emptyState={
        <EmptyState
          icon="create-outline"
          title="No drafts yet"
          message="Start a new draft, tap a few roads on the map, and the route is built through them."
        />
      }
    />
  );
}

function AwaitingReviewTab() {
  return (
    <ReviewerRouteList
      title="Awaiting review"
      query={useReviewQueue()}
      emptyState={
        <EmptyState
          icon="checkmark-done"
          title="Nothing to review"
          message="Routes that other reviewers submit will appear here."
        />
      }
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  tabBar: { paddingTop: 2, borderTopColor: colors.divider, backgroundColor: colors.page, elevation: 0 },
  label: { fontFamily: FONTS.semibold, fontWeight: 'normal', fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: FONTS.semibold, fontSize: 11, backgroundColor: colors.accent, color: colors.onAccent },
  headerButton: { minHeight: MIN_TOUCH_SIZE },
}));
