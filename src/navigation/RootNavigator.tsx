import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useAuth } from '../contexts/AuthContext';
import { LiveProvider } from '../contexts/LiveProvider';
import { useResumePurchases } from '../hooks/useBoost';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { useUserSync } from '../hooks/useUserSync';
import { AttributionsScreen } from '../screens/account/AttributionsScreen';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { EditAccountScreen } from '../screens/account/EditAccountScreen';
import { HelpScreen } from '../screens/account/HelpScreen';
import { PrivacyScreen } from '../screens/account/PrivacyScreen';
import { SettingsScreen } from '../screens/account/SettingsScreen';
import { TermsScreen } from '../screens/account/TermsScreen';
import { OnboardingScreen } from '../screens/auth/OnboardingScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { ChatScreen } from '../screens/chat/ChatScreen';
import { EditNeedScreen } from '../screens/client/EditNeedScreen';
import { PostNeedScreen } from '../screens/client/PostNeedScreen';
import { NeedDetailScreen } from '../screens/need/NeedDetailScreen';
import { PhotoViewerScreen } from '../screens/need/PhotoViewerScreen';
import { NotificationSettingsScreen } from '../screens/notifications/NotificationSettingsScreen';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { BoostScreen } from '../screens/payment/BoostScreen';
import { EarningsScreen } from '../screens/payment/EarningsScreen';
import { PaymentScreen } from '../screens/payment/PaymentScreen';
import { ReceiptScreen } from '../screens/payment/ReceiptScreen';
import { ProviderProfileFormScreen } from '../screens/provider/ProviderProfileFormScreen';
import { QuoteFormScreen } from '../screens/provider/QuoteFormScreen';
import { ProviderProfileScreen } from '../screens/review/ProviderProfileScreen';
import { ReviewScreen } from '../screens/review/ReviewScreen';
import { BlockedUsersScreen } from '../screens/trust/BlockedUsersScreen';
import { DisputeScreen } from '../screens/trust/DisputeScreen';
import { DisputeFormScreen } from '../screens/trust/DisputeFormScreen';
import { DisputeReplyScreen } from '../screens/trust/DisputeReplyScreen';
import { ReportScreen } from '../screens/trust/ReportScreen';
import { VerificationScreen } from '../screens/trust/VerificationScreen';
import { HomeTabs } from './HomeTabs';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

// Each screen draws its own header.
const screenOptions = { headerShown: false };

function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;
}

const legalScreens = (
  <>
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen name="Terms" component={TermsScreen} />
  </>
);

const mainScreens = (
  <>
    <Stack.Screen name="Home" component={HomeTabs} />
    <Stack.Screen name="PostNeed" component={PostNeedScreen} />
    <Stack.Screen name="EditNeed" component={EditNeedScreen} />
    <Stack.Screen name="NeedDetail" component={NeedDetailScreen} />
    <Stack.Screen
      name="PhotoViewer"
      component={PhotoViewerScreen}
      options={{ animation: 'fade' }}
    />
    <Stack.Screen name="QuoteForm" component={QuoteFormScreen} />
    <Stack.Screen name="ProviderProfileForm" component={ProviderProfileFormScreen} />
    <Stack.Screen name="Verification" component={VerificationScreen} />
    <Stack.Screen name="Boost" component={BoostScreen} />
    <Stack.Screen name="Earnings" component={EarningsScreen} />
    <Stack.Screen name="Payment" component={PaymentScreen} />
    <Stack.Screen name="Receipt" component={ReceiptScreen} />
    <Stack.Screen name="Review" component={ReviewScreen} />
    <Stack.Screen name="ProviderProfile" component={ProviderProfileScreen} />
    <Stack.Screen name="Chat" component={ChatScreen} />
    <Stack.Screen name="Notifications" component={NotificationsScreen} />
    <Stack.Screen name="DisputeForm" component={DisputeFormScreen} />
    <Stack.Screen name="Dispute" component={DisputeScreen} />
    <Stack.Screen name="DisputeReply" component={DisputeReplyScreen} />
    <Stack.Screen name="Report" component={ReportScreen} />
    <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
    <Stack.Screen name="EditAccount" component={EditAccountScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    <Stack.Screen name="Help" component={HelpScreen} />
    <Stack.Screen name="Attributions" component={AttributionsScreen} />
  </>
);

function SignedOutStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={screenOptions} screenLayout={renderScreenLayout}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      {legalScreens}
    </Stack.Navigator>
  );
}

function SignedInStack(): ReactElement {
  const { displayName, phone } = useCurrentUser();
  useUserSync();
  useResumePurchases();

  return (
    <LiveProvider>
      <Stack.Navigator screenOptions={screenOptions} screenLayout={renderScreenLayout}>
        {displayName && phone ? (
          mainScreens
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        {legalScreens}
      </Stack.Navigator>
    </LiveProvider>
  );
}

export function RootNavigator(): ReactElement {
  return useAuth().session ? <SignedInStack /> : <SignedOutStack />;
}
