import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import CreatorSearchSheet from '@/components/studio/CreatorSearchSheet';
import ActionSheet from '@/components/ui/ActionSheet';
import Button from '@/components/ui/Button';
import Field from '@/components/ui/Field';
import type { IconName } from '@/components/ui/Icon';
import { LIMITS } from '@/constants/limits';
import type { CreditValue, SeriesFormControl } from '@/hooks/series-editor/use-series-form';
import type { CreditRole, ProfileSummary } from '@/types/api';
import CreditRow, { getCreditName } from './CreditRow';

const ROLES: { role: CreditRole; icon: IconName }[] = [
  { role: 'original', icon: 'book-open-variant' },
  { role: 'direction', icon: 'movie-open-outline' },
  { role: 'animation', icon: 'draw' },
  { role: 'music', icon: 'music' },
  { role: 'voice', icon: 'microphone-outline' },
  { role: 'other', icon: 'star-outline' },
];

type Person = Omit<CreditValue, 'role'>;

interface CreditsFieldProps {
  control: SeriesFormControl;
  currentCreator: ProfileSummary | undefined;
}

/** A credit is added in two sheets: the person, then their role. */
export default function CreditsField({ control, currentCreator }: CreditsFieldProps) {
  const { t } = useTranslation();
  const { fields: credits, append, remove } = useFieldArray({ control, name: 'credits' });
  const [openSheet, setOpenSheet] = useState<'person' | 'role' | null>(null);
  const [person, setPerson] = useState<Person>({ creator: null, freeName: null });

  function selectPerson(selectedPerson: Person) {
    setPerson(selectedPerson);
    setOpenSheet('role');
  }

  function addCredit(role: CreditRole) {
    const isDuplicate = credits.some(
      (credit) =>
        credit.role === role &&
        credit.creator?.id === person.creator?.id &&
        credit.freeName === person.freeName,
    );
    if (!isDuplicate) append({ ...person, role });
  }

  return (
    <Field label={t('series.credits')} hint={t('seriesEditor.credits.hint')}>
      {credits.map((credit, index) => (
        <CreditRow key={credit.id} credit={credit} onRemove={() => remove(index)} />
      ))}
      <Button
        variant="secondary"
        icon="plus"
        label={t('seriesEditor.credits.add')}
        disabled={credits.length >= LIMITS.creditCount.max}
        onPress={() => setOpenSheet('person')}
      />
      <CreatorSearchSheet
        title={t('seriesEditor.credits.add')}
        isOpen={openSheet === 'person'}
        onClose={() => setOpenSheet(null)}
        suggestions={currentCreator && [currentCreator]}
        onSelect={(creator) => selectPerson({ creator, freeName: null })}
        onSelectName={(freeName) => selectPerson({ creator: null, freeName })}
      />
      <ActionSheet
        title={getCreditName(person)}
        description={t('seriesEditor.credits.rolePrompt')}
        isOpen={openSheet === 'role'}
        onClose={() => setOpenSheet(null)}
        actions={ROLES.map(({ role, icon }) => ({
          icon,
          title: t(`common.creditRoles.${role}`),
          onPress: () => addCredit(role),
        }))}
      />
    </Field>
  );
}
