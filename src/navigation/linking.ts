import type { LinkingOptions, PathConfigMap } from '@react-navigation/native';
import { Linking } from 'react-native';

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

const linkPrefix = 'timio://';

/** A link that no signed-in navigator has opened yet. It outlives the navigator of each session. */
export interface PendingLink {
  url: string | null;
}

/** Opens and clears pendingLink. Later links open as they arrive. */
export function createSignedInLinking(
  pendingLink: PendingLink,
): LinkingOptions<RootStackParamList> {
  return {
    prefixes: [linkPrefix],
    // Home lies beneath a linked screen, so that its back button leads somewhere.
    config: { initialRouteName: 'Home', screens: screenPaths },
    getInitialURL: () => {
      const { url } = pendingLink;
      pendingLink.url = null;
      return url;
    },
  };
}

/** Keeps the latest link in pendingLink until the user has signed in. */
export function createSignedOutLinking(
  pendingLink: PendingLink,
): LinkingOptions<RootStackParamList> {
  return {
    prefixes: [linkPrefix],
    config: { initialRouteName: 'Welcome', screens: screenPaths },
    getInitialURL: () => null,
    subscribe: () => {
      const subscription = Linking.addEventListener('url', ({ url }) => {
        // Google's redirect arrives here too, under another scheme.
        if (url.startsWith(linkPrefix)) pendingLink.url = url;
      });
      return () => subscription.remove();
    },
  };
}
