import { useTranslation } from 'react-i18next';
import Section from '@/components/ui/Section';
import SegmentedControl from '@/components/ui/SegmentedControl';
import { LANGUAGES } from '@/locales';
import { useSettingsStore } from '@/store/settings-store';
import SwitchRow from './SwitchRow';

const THEME_SETTINGS = ['system', 'dark', 'light', 'black'] as const;
const LANGUAGE_SETTINGS = ['system', ...LANGUAGES] as const;

export default function DeviceSettings() {
  const { t } = useTranslation();
  const settings = useSettingsStore();

  return (
    <>
      <Section title={t('account.appearance.title')}>
        <SegmentedControl
          values={THEME_SETTINGS}
          selectedValue={settings.theme}
          getLabel={(theme) => t(`account.appearance.${theme}`)}
          onChange={(theme) => useSettingsStore.setState({ theme })}
        />
      </Section>
      <Section title={t('account.language.title')}>
        <SegmentedControl
          values={LANGUAGE_SETTINGS}
          selectedValue={settings.language}
          getLabel={(language) => t(`account.language.${language}`)}
          onChange={(language) => useSettingsStore.setState({ language })}
        />
      </Section>
      <Section title={t('account.playback.title')}>
        <SwitchRow
          icon="subtitles-outline"
          title={t('account.playback.subtitles')}
          description={t('account.playback.subtitlesDescription')}
          isEnabled={settings.areSubtitlesEnabled}
          onChange={(areSubtitlesEnabled) => useSettingsStore.setState({ areSubtitlesEnabled })}
        />
        <SwitchRow
          icon="speedometer-slow"
          title={t('account.playback.dataSaver')}
          description={t('account.playback.dataSaverDescription')}
          isEnabled={settings.isDataSaverEnabled}
          onChange={(isDataSaverEnabled) => useSettingsStore.setState({ isDataSaverEnabled })}
        />
      </Section>
    </>
  );
}
