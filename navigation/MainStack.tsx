import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { ChangePasswordScreen } from '@/src/auth/ChangePasswordScreen';
import { BlockedUsersScreen } from '@/src/community/BlockedUsersScreen';
import { CommunityFeedScreen } from '@/src/community/CommunityFeedScreen';
import { FeedbackScreen } from '@/src/feedback/FeedbackScreen';
import { HistoryScreen } from '@/src/history/HistoryScreen';
import { QuestionDetailScreen } from '@/src/library/QuestionDetailScreen';
import { InterviewScreen } from '@/src/mockInterview/InterviewScreen';
import { InterviewSetupScreen } from '@/src/mockInterview/InterviewSetupScreen';
import { PortfolioPickerScreen } from '@/src/portfolio/PortfolioPickerScreen';
import { PortfolioTextScreen } from '@/src/portfolio/PortfolioTextScreen';
import { RecordScreen } from '@/src/practice/RecordScreen';
import { ReviewScreen } from '@/src/practice/ReviewScreen';
import { EditProfileScreen } from '@/src/profile/EditProfileScreen';
import { ProgressScreen } from '@/src/progress/ProgressScreen';
import { ResumeScreen } from '@/src/resume/ResumeScreen';

import type { MainRoutes } from './routes';
import { Tabs } from './Tabs';
import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator<MainRoutes>();

export function MainStack(): ReactNode {
  const screenOptions = useStackOptions();
  return (
    <Stack.Navigator screenOptions={screenOptions}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="QuestionDetail" component={QuestionDetailScreen} />
      <Stack.Screen name="Record" component={RecordScreen} />
      <Stack.Screen name="Review" component={ReviewScreen} />
      <Stack.Screen name="Feedback" component={FeedbackScreen} />
      <Stack.Screen name="CommunityFeed" component={CommunityFeedScreen} />
      <Stack.Screen name="History" component={HistoryScreen} />
      <Stack.Screen name="Progress" component={ProgressScreen} />
      <Stack.Screen name="InterviewSetup" component={InterviewSetupScreen} />
      <Stack.Screen name="Interview" component={InterviewScreen} />
      <Stack.Screen name="PortfolioText" component={PortfolioTextScreen} />
      <Stack.Screen name="PortfolioPicker" component={PortfolioPickerScreen} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="Resume" component={ResumeScreen} />
      <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
    </Stack.Navigator>
  );
}
