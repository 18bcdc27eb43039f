import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Category } from '../theme/categories';

export type TabParamList = {
  MyNeeds: undefined;
  Post: undefined;
  Browse: undefined;
  MyQuotes: undefined;
  Messages: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  Welcome: undefined;
  Onboarding: undefined;
  Home: NavigatorScreenParams<TabParamList> | undefined;

  PostNeed: { category?: Category; repostNeedId?: string } | undefined;
  EditNeed: { needId: string };
  NeedDetail: { needId: string };
  PhotoViewer: { photoIds: string[]; index: number };

  QuoteForm: { needId: string };
  ProviderProfileForm: undefined;
  Verification: undefined;
  Boost: { needId: string; quoteId: string };
  Earnings: undefined;

  Payment: { needId: string };
  Receipt: { needId: string };
  Review: { needId: string };
  ProviderProfile: { providerId: string; needId?: string };

  Chat: { needId: string; providerId: string };
  Notifications: undefined;

  DisputeForm: { needId: string };
  Dispute: { disputeId: string };
  DisputeReply: { disputeId: string };
  Report: {
    targetType: 'need' | 'profile' | 'review' | 'message';
    targetId: string;
    userId?: string;
  };
  BlockedUsers: undefined;

  Settings: undefined;
  NotificationSettings: undefined;
  EditAccount: undefined;
  DeleteAccount: undefined;
  Help: undefined;
  Privacy: undefined;
  Terms: undefined;
  Attributions: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

// React Navigation reads this declaration to type useNavigation().
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
