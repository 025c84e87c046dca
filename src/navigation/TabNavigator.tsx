import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {LucideIcon} from 'lucide-react-native';
import CalendarIcon from 'lucide-react-native/icons/calendar';
import MapIcon from 'lucide-react-native/icons/map';
import MessageCircleIcon from 'lucide-react-native/icons/message-circle';
import RouteIcon from 'lucide-react-native/icons/route';
import ShieldIcon from 'lucide-react-native/icons/shield';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {FONTS} from '@/constants/theme';
import {useColors} from '@/hooks/useColors';
import {formatUnreadCount, useUnreadCount} from '@/hooks/useThreads';
import CalendarScreen from '@/screens/CalendarScreen';
import ChatsScreen from '@/screens/ChatsScreen';
import MapScreen from '@/screens/MapScreen';
import RoutesScreen from '@/screens/RoutesScreen';
import SafetyScreen from '@/screens/SafetyScreen';

import type {TabParams} from './types';

const TAB_BAR_HEIGHT = 58;

const Tab = createBottomTabNavigator<TabParams>();

function createTabOptions(Glyph: LucideIcon) {
  return {
    tabBarIcon: ({color}: {color: string}) => <Glyph color={color} size={24} />,
  };
}

export default function TabNavigator() {
  const colors = useColors();
  const unreadCount = useUnreadCount();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.muted,
        tabBarBadgeStyle: {
          backgroundColor: colors.primary,
          color: colors.surface,
          fontFamily: FONTS.bold,
        },
        tabBarStyle: {height: TAB_BAR_HEIGHT + insets.bottom},
        tabBarLabelStyle: {
          fontFamily: FONTS.semibold,
          fontWeight: 'normal',
          fontSize: 12,
          lineHeight: 16,
        },
      }}>
      <Tab.Screen
        name="Map"
        component={MapScreen}
        options={createTabOptions(MapIcon)}
      />
      <Tab.Screen
        name="Routes"
        component={RoutesScreen}
        options={createTabOptions(RouteIcon)}
      />
      <Tab.Screen
        name="Safety"
        component={SafetyScreen}
        options={createTabOptions(ShieldIcon)}
      />
      <Tab.Screen
        name="Chats"
        component={ChatsScreen}
        options={{
          ...createTabOptions(MessageCircleIcon),
          ...(unreadCount > 0 && {
            tabBarBadge: formatUnreadCount(unreadCount),
            tabBarAccessibilityLabel: `Chats, ${unreadCount} unread`,
          }),
        }}
      />
      <Tab.Screen
        name="Calendar"
        component={CalendarScreen}
        options={createTabOptions(CalendarIcon)}
      />
    </Tab.Navigator>
  );
}
