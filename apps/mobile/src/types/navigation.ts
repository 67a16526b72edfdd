import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ChapterRoutes } from './routes/chapters';
import type { ChatRoutes } from './routes/chat';
import type { FeedRoutes } from './routes/feed';
import type { NotificationRoutes } from './routes/notifications';
import type { PeopleRoutes } from './routes/people';
import type { PortfolioRoutes } from './routes/portfolio';
import type { SafetyRoutes } from './routes/safety';

export type TabParams = {
  Feed: undefined;
  Discover: undefined;
  Chapters: undefined;
  Chats: undefined;
  OwnProfile: undefined;
};

type RootRoutes = {
  SignIn: undefined;
  SignInCode: { email: string };
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
};

export type StackParams = RootRoutes &
  PortfolioRoutes &
  FeedRoutes &
  PeopleRoutes &
  ChapterRoutes &
  ChatRoutes &
  NotificationRoutes &
  SafetyRoutes;

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;
