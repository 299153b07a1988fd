import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ContactScreen } from '../screens/ContactScreen';
import { ConversationScreen } from '../screens/ConversationScreen';
import { QuickRepliesScreen } from '../screens/QuickRepliesScreen';
import { QuickReplyScreen } from '../screens/QuickReplyScreen';
import { ReachabilityScreen } from '../screens/ReachabilityScreen';
import { TeamScreen } from '../screens/TeamScreen';
import { WorkloadScreen } from '../screens/WorkloadScreen';
import { usePalette } from '../theme';
import type { StackRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

export function Navigator() {
  const { page, surface, divider, text, accent } = usePalette();
  const colors = { ...DefaultTheme.colors, background: page, card: surface, border: divider, text, primary: accent };
  return (
    <NavigationContainer theme={{ ...DefaultTheme, colors }} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Conversation" component={ConversationScreen} getId={({ params }) => params.id} />
        <Stack.Screen name="Contact" component={ContactScreen} getId={({ params }) => params.id ?? 'new'} />
        <Stack.Screen name="Team" component={TeamScreen} />
        <Stack.Screen name="Workload" component={WorkloadScreen} />
        <Stack.Screen name="Reachability" component={ReachabilityScreen} />
        <Stack.Screen name="QuickReplies" component={QuickRepliesScreen} />
        <Stack.Screen name="QuickReply" component={QuickReplyScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
