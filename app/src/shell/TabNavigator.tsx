import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Bell from 'lucide-react-native/icons/bell';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Gauge from 'lucide-react-native/icons/gauge';
import Search from 'lucide-react-native/icons/search';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { FavoritesScreen } from '../features/favorites/FavoritesScreen';
import { NotificationsScreen } from '../features/notifications/NotificationsScreen';
import { formatUnreadCount, useUnreadCount } from '../features/notifications/useUnreadCount';
import { SearchScreen } from '../features/search/SearchScreen';
import type { TabRoutes } from '../navigation/routes';
import { Icon, type IconComponent } from '../ui/Icon';
import { useTheme } from '../ui/theme';
import { MoreScreen } from './screens/MoreScreen';
import { OverviewScreen } from './screens/OverviewScreen';

const { Navigator, Screen } = createBottomTabNavigator<TabRoutes>();

const tabIcons: Record<keyof TabRoutes, IconComponent> = {
  Overview: Gauge,
  Search,
  Favorites: Star,
  Notifications: Bell,
  More: Ellipsis,
};

export function TabNavigator(): ReactElement {
  const { colors } = useTheme();
  const unreadCount = useUnreadCount();
  const badgeText = formatUnreadCount(unreadCount);
  const unreadBadge = {
    tabBarBadge: badgeText,
    // By default the badge is at most as wide as the icon, which truncates "99+".
    tabBarBadgeStyle: [{ color: colors.onTone }, badgeText.length > 2 && { minWidth: 40, end: -18 }],
    // WCAG 2.5.3: the name contains the visible text, in which the badge comes first.
    tabBarAccessibilityLabel: `Unread: ${badgeText}, Notifications`,
  };
  return (
    <Navigator
      screenOptions={({ route }) => ({
        headerTitleAlign: 'left',
        headerTitleStyle: { fontSize: 28, fontWeight: '700' },
        headerTitleAllowFontScaling: false,
        tabBarAccessibilityLabel: route.name,
        tabBarInactiveTintColor: colors.muted,
        // With equal widths, "Notifications" is truncated at 320 points.
        tabBarItemStyle: route.name === 'Notifications' && { minWidth: 76 },
        tabBarIcon: ({ color }) => <Icon icon={tabIcons[route.name]} color={color} size={24} />,
      })}
    >
      <Screen name="Overview" component={OverviewScreen} />
      <Screen name="Search" getComponent={() => SearchScreen} />
      <Screen name="Favorites" getComponent={() => FavoritesScreen} />
      <Screen
        name="Notifications"
        getComponent={() => NotificationsScreen}
        options={unreadCount > 0 ? unreadBadge : {}}
      />
      <Screen name="More" getComponent={() => MoreScreen} />
    </Navigator>
  );
}
