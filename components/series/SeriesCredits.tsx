import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import HorizontalRow from '@/components/ui/HorizontalRow';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { useCreditUnlink } from '@/hooks/series/use-credit-unlink';
import type { Credit, Series } from '@/types/api';
import ProfileLink from './ProfileLink';

interface SeriesCreditsProps {
  series: Series;
}

function renderCredit({ id, creator, freeName }: Credit) {
  if (creator) return <ProfileLink key={id} profile={creator} />;
  return (
    <AppText key={id} variant="secondaryStrong" style={styles.freeName}>
      {freeName}
    </AppText>
  );
}

/** One card for each role, in the order that the editor gave. */
export default function SeriesCredits({ series }: SeriesCreditsProps) {
  const { t } = useTranslation();
  const { isCredited, confirmUnlink } = useCreditUnlink(series);
  const roles = [...new Set(series.credits.map((credit) => credit.role))];

  return (
    <HorizontalRow
      title={t('series.credits')}
      action={isCredited ? { label: t('series.unlink.action'), onPress: confirmUnlink } : undefined}
    >
      {roles.map((role) => (
        <Card key={role} style={styles.card}>
          <AppText variant="caption" color="textSecondary">
            {t(`common.creditRoles.${role}`)}
          </AppText>
          <View style={styles.names}>
            {series.credits.filter((credit) => credit.role === role).map(renderCredit)}
          </View>
        </Card>
      ))}
    </HorizontalRow>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 12, paddingTop: 10, paddingBottom: 2 },
  freeName: { maxWidth: 260, paddingVertical: 6 },
  names: { flexDirection: 'row', alignItems: 'center', gap: 20, minHeight: MIN_TOUCH_SIZE },
});
