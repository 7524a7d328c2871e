import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import HistoryList from '@/components/library/HistoryList';
import ReactionList from '@/components/library/ReactionList';
import Screen from '@/components/ui/Screen';
import SegmentedControl from '@/components/ui/SegmentedControl';
import SignInGate from '@/components/ui/SignInGate';
import TabTitle from '@/components/ui/TabTitle';
import { SCREEN_MARGIN } from '@/constants/theme';

const SECTIONS = ['favorites', 'liked', 'history'] as const;

export default function LibraryScreen() {
  const { t } = useTranslation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('favorites');

  return (
    <Screen>
      <TabTitle title={t('common.tabs.library')} />
      <SignInGate
        icon="bookmark-multiple"
        title={t('library.signedOutTitle')}
        message={t('library.signedOutMessage')}
      >
        <View style={styles.segments}>
          <SegmentedControl
            values={SECTIONS}
            selectedValue={section}
            getLabel={(value) => t(`library.${value}.title`)}
            onChange={setSection}
          />
        </View>
        {section === 'history' ? (
          <HistoryList />
        ) : (
          <ReactionList key={section} listName={section} />
        )}
      </SignInGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 4 },
});
