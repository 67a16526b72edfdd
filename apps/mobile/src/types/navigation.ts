import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { PortfolioRoutes } from './routes/portfolio';

export type TabParams = { OwnProfile: undefined };

export type StackParams = PortfolioRoutes & {
  SignIn: undefined;
  SignInCode: { email: string };
  Tabs: NavigatorScreenParams<TabParams> | undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;
