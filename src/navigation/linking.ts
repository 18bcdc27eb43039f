import type { LinkingOptions, PathConfigMap } from '@react-navigation/native';

import type { RootStackParamList } from './types';

export const screenPaths: PathConfigMap<RootStackParamList> = {
  Welcome: 'welcome',
  Onboarding: 'onboarding',
  Home: {
    screens: {
      MyNeeds: 'my-needs',
      Browse: 'browse',
      MyQuotes: 'my-quotes',
      Messages: 'messages',
      Profile: 'profile',
    },
  },
  PostNeed: 'post',
  NeedDetail: 'needs/:needId',
  EditNeed: 'needs/:needId/edit',
  QuoteForm: 'needs/:needId/quote',
  Payment: 'needs/:needId/payment',
  Receipt: 'needs/:needId/receipt',
  Review: 'needs/:needId/review',
  DisputeForm: 'needs/:needId/dispute',
  Boost: 'needs/:needId/boost/:quoteId',
  Chat: 'needs/:needId/chat/:providerId',
  PhotoViewer: { path: 'photos', parse: { photoIds: (text) => text.split(','), index: Number } },
  ProviderProfile: 'providers/:providerId',
  ProviderProfileForm: 'provider-profile',
  Earnings: 'earnings',
  Verification: 'verification',
  Dispute: 'disputes/:disputeId',
  DisputeReply: 'disputes/:disputeId/reply',
  Report: 'report/:targetType/:targetId',
  BlockedUsers: 'blocked-users',
  Notifications: 'notifications',
  Settings: 'settings',
  NotificationSettings: 'settings/notifications',
  EditAccount: 'settings/account',
  DeleteAccount: 'settings/delete-account',
  Help: 'help',
  Privacy: 'privacy',
  Terms: 'terms',
  Attributions: 'attributions',
};

/** initialRouteName lies beneath a linked screen, so that its back button leads somewhere. */
export function createLinking(
  initialRouteName: 'Home' | 'Welcome',
): LinkingOptions<RootStackParamList> {
  return { prefixes: ['timio://'], config: { initialRouteName, screens: screenPaths } };
}
