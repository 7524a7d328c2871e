import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/ui/AppText';
import Avatar from '@/components/ui/Avatar';
import Card from '@/components/ui/Card';
import IconButton from '@/components/ui/IconButton';
import type { CreditValue } from '@/hooks/series-editor/use-series-form';

interface CreditRowProps {
  credit: CreditValue;
  onRemove: () => void;
}

export function getCreditName({ creator, freeName }: Omit<CreditValue, 'role'>): string {
  return creator?.name ?? freeName ?? '';
}

export default function CreditRow({ credit, onRemove }: CreditRowProps) {
  const { t } = useTranslation();
  const name = getCreditName(credit);
  const role = t(`common.creditRoles.${credit.role}`);

  return (
    <Card style={styles.row}>
      <Avatar profile={credit.creator ?? { type: 'creator', name, avatar: null }} size={40} />
      <View style={styles.text}>
        <AppText variant="caption" color="textSecondary">
          {role}
        </AppText>
        <AppText variant="secondaryStrong" numberOfLines={2}>
          {name}
        </AppText>
      </View>
      <IconButton
        icon="close"
        color="textSecondary"
        label={t('seriesEditor.credits.remove', { name, role })}
        onPress={onRemove}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 8, paddingLeft: 12 },
  text: { flex: 1 },
});
