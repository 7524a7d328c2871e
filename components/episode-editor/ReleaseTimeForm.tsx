import { isFuture } from 'date-fns/isFuture';
import { setHours } from 'date-fns/setHours';
import { startOfToday } from 'date-fns/startOfToday';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '@/components/ui/Button';
import Field from '@/components/ui/Field';
import SheetContent from '@/components/ui/SheetContent';
import TextButton from '@/components/ui/TextButton';
import { useNativeModules } from '@/hooks/use-native-modules';
import { getTimeZone } from '@/services/time-zone';

const SUGGESTED_HOUR = 18;

interface ReleaseTimeFormProps {
  scheduledAt: string | null;
  onSchedule: (releaseTime: Date) => void;
  onCancelRelease: () => void;
}

export default function ReleaseTimeForm({
  scheduledAt,
  onSchedule,
  onCancelRelease,
}: ReleaseTimeFormProps) {
  const { t } = useTranslation();
  const { DateTimePicker } = useNativeModules();
  const [releaseTime, setReleaseTime] = useState(() =>
    scheduledAt ? new Date(scheduledAt) : setHours(startOfTomorrow(), SUGGESTED_HOUR),
  );
  const [errorMessage, setErrorMessage] = useState<string>();
  const timeZone = getTimeZone()?.replaceAll('_', ' ');

  function changeTime(time: Date) {
    setReleaseTime(time);
    setErrorMessage(undefined);
  }

  function submitTime() {
    if (isFuture(releaseTime)) onSchedule(releaseTime);
    else setErrorMessage(t('errors.schedule_in_past'));
  }

  return (
    <SheetContent>
      <Field
        label={t('episodeEditor.release.dateAndTime')}
        hint={timeZone && t('episodeEditor.release.timeZone', { timeZone })}
        errorMessage={errorMessage}
      >
        <DateTimePicker value={releaseTime} minimumDate={startOfToday()} onChange={changeTime} />
      </Field>
      <Button
        label={t('episodeEditor.release.schedule')}
        onPress={submitTime}
        style={styles.button}
      />
      {scheduledAt !== null && (
        <TextButton
          label={t('episodeEditor.release.cancel')}
          color="danger"
          onPress={onCancelRelease}
        />
      )}
    </SheetContent>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: 8 },
});
