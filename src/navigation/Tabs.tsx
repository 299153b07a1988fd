import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUnseenMissedCalls } from '../hooks/useCallHistory';
import { useUnreadConversations } from '../hooks/useInbox';
import { useNotificationTaps } from '../hooks/useNotificationTaps';
import { ContactListScreen } from '../screens/ContactListScreen';
import { InboxScreen } from '../screens/InboxScreen';
import { PhoneScreen } from '../screens/PhoneScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { usePalette } from '../theme';
import { badgeText, InboxIcon, PhoneIcon, UserIcon, UsersIcon, type IconType } from '../ui';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

const tab = (name: string, Icon: IconType, count = 0, counts = '') => ({
  tabBarIcon: ({ color }: { color: string }) => <Icon color={color} size={22} />,
  tabBarBadge: count > 0 ? badgeText(count) : undefined,
  tabBarAccessibilityLabel: count > 0 ? `${name}, ${badgeText(count)} ${counts}` : name,
});

export function Tabs() {
  const palette = usePalette();
  const height = 60 + useSafeAreaInsets().bottom;
  const unread = useUnreadConversations('mine') + useUnreadConversations('unassigned');
  const missed = useUnseenMissedCalls().length;
  useNotificationTaps();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: palette.accent,
        tabBarInactiveTintColor: palette.secondary,
        tabBarBadgeStyle: { backgroundColor: palette.dangerFill, color: palette.onFill, fontSize: 11 },
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontSize: 11, fontWeight: '600' },
        tabBarStyle: { height, paddingTop: 3 },
      }}
    >
      <Tab.Screen name="Inbox" component={InboxScreen} options={tab('Inbox', InboxIcon, unread, 'unread')} />
      <Tab.Screen name="Phone" component={PhoneScreen} options={tab('Phone', PhoneIcon, missed, 'missed')} />
      <Tab.Screen name="Contacts" component={ContactListScreen} options={tab('Contacts', UsersIcon)} />
      <Tab.Screen name="Profile" component={ProfileScreen} options={tab('Profile', UserIcon)} />
    </Tab.Navigator>
  );
}
