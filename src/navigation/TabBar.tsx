import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Gavel from 'lucide-react-native/icons/gavel';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Search from 'lucide-react-native/icons/search';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { CountBadge } from '../components/CountBadge';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { useUnreadMessageCount } from '../hooks/useThreads';
import type { TabParamList } from './types';

const tabs = {
  MyNeeds: { icon: ClipboardList, labelKey: 'tabs.myNeeds' },
  Post: { icon: CirclePlus, labelKey: 'tabs.post' },
  Browse: { icon: Search, labelKey: 'tabs.browse' },
  MyQuotes: { icon: Gavel, labelKey: 'tabs.myQuotes' },
  Messages: { icon: MessageCircle, labelKey: 'tabs.messages' },
  Profile: { icon: UserRound, labelKey: 'tabs.profile' },
} as const;

interface TabButtonProps {
  name: keyof TabParamList;
  isSelected: boolean;
  unreadCount: number;
  onPress: () => void;
}

function TabButton({ name, isSelected, unreadCount, onPress }: TabButtonProps): ReactElement {
  const { t } = useTranslation(['common', 'navigation']);
  const { icon, labelKey } = tabs[name];
  const color = isSelected ? 'accent' : 'secondary';

  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      aria-label={
        unreadCount > 0 ? t('navigation:unreadMessages', { count: unreadCount }) : t(labelKey)
      }
      className="min-h-14 flex-1 items-center justify-center gap-0.5 py-1.5 active:opacity-60"
      onPress={onPress}
    >
      <View>
        <Icon icon={icon} size={24} color={color} />
        {unreadCount > 0 && (
          <View className="absolute -top-1.5 left-3.5">
            <CountBadge count={unreadCount} />
          </View>
        )}
      </View>
      <Text
        variant="micro"
        color={color}
        weight={isSelected ? 'semibold' : 'medium'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
      >
        {t(labelKey)}
      </Text>
    </Pressable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const unreadMessageCount = useUnreadMessageCount();

  function openTab(key: string, name: string): void {
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!event.defaultPrevented) {
      navigation.navigate(name);
    }
  }

  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map(({ key, name }, index) => (
        <TabButton
          key={key}
          name={name as keyof TabParamList}
          isSelected={index === state.index}
          unreadCount={name === 'Messages' ? unreadMessageCount : 0}
          onPress={() => openTab(key, name)}
        />
      ))}
    </View>
  );
}
