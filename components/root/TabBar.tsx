import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Icon from '@/components/ui/Icon';
import Touchable from '@/components/ui/Touchable';
import { THEMES } from '@/constants/theme';
import { ThemeContext, useTheme } from '@/hooks/use-theme';

export const TABS = [
  {
    routeName: 'index',
    label: 'feed',
    icon: 'play-box-multiple-outline',
    activeIcon: 'play-box-multiple',
  },
  { routeName: 'search', label: 'search', icon: 'magnify', activeIcon: 'magnify' },
  {
    routeName: 'library',
    label: 'library',
    icon: 'bookmark-multiple-outline',
    activeIcon: 'bookmark-multiple',
  },
  {
    routeName: 'profile',
    label: 'profile',
    icon: 'account-circle-outline',
    activeIcon: 'account-circle',
  },
] as const;

export default function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const appTheme = useTheme();
  const isFeedSelected = state.index === 0;
  const theme = isFeedSelected && appTheme.colorScheme === 'light' ? THEMES.dark : appTheme;

  function selectTab(index: number, routeName: string) {
    navigation.emit({
      type: 'tabPress',
      target: state.routes[index]?.key,
      canPreventDefault: true,
    });
    if (index !== state.index) navigation.navigate(routeName);
  }

  return (
    <ThemeContext value={theme}>
      <View
        role="tablist"
        style={[
          styles.bar,
          { backgroundColor: theme.colors.surface, paddingBottom: insets.bottom },
        ]}
      >
        {TABS.map(({ routeName, label, icon, activeIcon }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'accentText' : 'textSecondary';
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-selected={isSelected}
              onPress={() => selectTab(index, routeName)}
              style={styles.tab}
            >
              <Icon name={isSelected ? activeIcon : icon} color={color} />
              <AppText
                variant="captionStrong"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {t(`common.tabs.${label}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: 52, paddingTop: 4 },
});
