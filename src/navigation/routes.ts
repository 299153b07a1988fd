import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { QuickReply } from '../domain/quickReply';

export type TabRoutes = { Inbox: undefined; Phone: undefined; Contacts: undefined; Profile: undefined };

/** One stack above the tabs, because conversations and contacts open from every tab and from each other. */
export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Conversation: { id: string };
  /** Without an id, a new contact. */
  Contact: { id?: string; number?: string };
  Team: undefined;
  /** Without an agent, the unassigned conversations. */
  Workload: { agentId?: string };
  Reachability: undefined;
  QuickReplies: undefined;
  QuickReply: { reply?: QuickReply };
};

export type RouteProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- this is how useNavigation learns the routes
    interface RootParamList extends StackRoutes {}
  }
}
