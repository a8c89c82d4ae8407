import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabParams = {
  Map: undefined;
  Events: undefined;
  Help: undefined;
  News: undefined;
  Game: undefined;
};

type ById = { id: string };

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;

  NewReport: { lat?: number; lng?: number } | undefined;
  ReportDetail: ById;
  EditReport: ById;

  EventDetail: ById;
  NewEvent: { copyOf?: string } | undefined;
  EditEvent: ById;
  MyEvents: { view?: string } | undefined;
  Subscription: undefined;

  NewHelpPost: undefined;
  HelpDetail: ById;

  Chats: undefined;
  Chat: ById;
  BlockedUsers: undefined;
  Moderation: undefined;

  Feedback: undefined;
  MyData: undefined;

  Alerts: undefined;
  NotificationSettings: undefined;
  Profile: undefined;
  ChangeHome: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;
export type AppNavigation = NativeStackNavigationProp<StackParams>;
