import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Icon from '@/components/ui/Icon';
import TextButton from '@/components/ui/TextButton';
import Touchable from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE } from '@/constants/theme';

interface PostingTermsCheckboxProps {
  isChecked: boolean;
  errorMessage?: string;
  onChange: (isChecked: boolean) => void;
}

export default function PostingTermsCheckbox({
  isChecked,
  errorMessage,
  onChange,
}: PostingTermsCheckboxProps) {
  const { t } = useTranslation();
  return (
    <View>
      <View style={styles.row}>
        <Touchable
          role="checkbox"
          isChecked={isChecked}
          onPress={() => onChange(!isChecked)}
          style={[styles.row, styles.checkbox]}
        >
          {isChecked ? (
            <Icon name="checkbox-marked" color="accentText" />
          ) : (
            <Icon name="checkbox-blank-outline" color={errorMessage ? 'danger' : 'textSecondary'} />
          )}
          <AppText variant="secondaryStrong" style={styles.label}>
            {t('account.registration.acceptTerms')}
          </AppText>
        </Touchable>
        <TextButton
          label={t('account.registration.readTerms')}
          onPress={() => router.push('/about/posting-terms')}
        />
      </View>
      {errorMessage !== undefined && (
        <AppText role="alert" aria-live="polite" variant="caption" color="danger">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  checkbox: { flex: 1, minHeight: MIN_TOUCH_SIZE },
  label: { flex: 1 },
});
