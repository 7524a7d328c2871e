import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Field from '@/components/ui/Field';
import RadioRow from '@/components/ui/RadioRow';
import { useMemberships } from '@/hooks/productions/use-memberships';
import type { SeriesFormControl } from '@/hooks/series-editor/use-series-form';
import type { ProfileSummary, Series } from '@/types/api';

const ICONS_BY_TYPE = { creator: 'account-outline', production: 'account-group-outline' } as const;

interface OwnerFieldProps {
  control: SeriesFormControl;
  /** Undefined while it loads. */
  currentCreator: ProfileSummary | undefined;
  series: Series | undefined;
}

export default function OwnerField({ control, currentCreator, series }: OwnerFieldProps) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'owner' });
  const { data: memberships = [] } = useMemberships();
  const productions = memberships
    .filter(({ status }) => status === 'active')
    .map(({ production }) => production);
  const isLocked = series !== undefined && !series.isOwner;
  const owners = isLocked
    ? [series.owner]
    : [currentCreator, ...productions].filter((owner) => owner !== undefined);

  return (
    <Field
      label={t('seriesEditor.owner.label')}
      hint={isLocked ? t('seriesEditor.owner.lockedHint') : undefined}
    >
      <View role="radiogroup" style={styles.options}>
        {owners.map(({ type, id, name }) => (
          <RadioRow
            key={id}
            icon={ICONS_BY_TYPE[type]}
            title={name}
            description={t(`seriesEditor.owner.${type}`)}
            isSelected={id === field.value.id}
            onPress={() => field.onChange({ type, id })}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  options: { gap: 8 },
});
