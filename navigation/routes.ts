import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { MockInterview } from '@/domain/mockInterview';
import type { PortfolioText } from '@/domain/portfolio';
import type { Question } from '@/domain/question';

export type TabRoutes = {
  Home: undefined;
  Library: { shouldClearFilters: true } | undefined;
  Portfolio: undefined;
  Profile: undefined;
};

export type MainRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  QuestionDetail: { questionId: string };
  Record: { question: Question; mockInterviewId: string | null };
  Review: { attemptId: string };
  Feedback: { attemptId: string };
  CommunityFeed: { questionId: string };
  History: undefined;
  Progress: undefined;
  InterviewSetup: undefined;
  /** The next question while the interview is unfinished, and then its summary. */
  Interview: { interview: MockInterview };
  PortfolioText: PortfolioText;
  PortfolioPicker: undefined;
  EditProfile: undefined;
  ChangePassword: undefined;
  Resume: undefined;
  BlockedUsers: undefined;
};

export type AuthRoutes = {
  SignIn: undefined;
  SignInCode: { email: string };
  SetPassword: { purpose: 'sign_up' | 'reset'; email: string };
};

export type MainScreenProps<Name extends keyof MainRoutes> = NativeStackScreenProps<
  MainRoutes,
  Name
>;
export type AuthScreenProps<Name extends keyof AuthRoutes> = NativeStackScreenProps<
  AuthRoutes,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends MainRoutes {}
  }
}
