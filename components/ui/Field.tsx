import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from './AppText';

interface FieldProps {
  label: string;
  counter?: { count: number; max: number };
  hint?: string;
  /** Replaces the hint. */
  errorMessage?: string;
  children: ReactNode;
}

/** The label, counter and message around a form control. */
export default function Field({ label, counter, hint, errorMessage, children }: FieldProps) {
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="secondaryStrong" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
        {counter && (
          <AppText
            variant="captionStrong"
            color={counter.count > counter.max ? 'danger' : 'textSecondary'}
          >
            {counter.count} / {counter.max}
          </AppText>
        )}
      </View>
      {children}
      {errorMessage !== undefined && (
        <AppText role="alert" aria-live="polite" variant="caption" color="danger">
          {errorMessage}
        </AppText>
      )}
      {errorMessage === undefined && hint !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', alignItems: 'baseline', gap: 8 },
  label: { flex: 1 },
});
