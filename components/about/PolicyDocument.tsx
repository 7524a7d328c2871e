import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '@/components/ui/AppText';
import Card from '@/components/ui/Card';
import Screen from '@/components/ui/Screen';
import ScreenHeader from '@/components/ui/ScreenHeader';
import ScrollContent from '@/components/ui/ScrollContent';
import Section from '@/components/ui/Section';

interface PolicyDocumentProps {
  name: 'terms' | 'postingTerms' | 'privacy';
}

export default function PolicyDocument({ name }: PolicyDocumentProps) {
  const { t } = useTranslation();
  const sections: Record<string, { title: string; body: string }> = t(`about.${name}.sections`, {
    returnObjects: true,
  });

  return (
    <Screen>
      <ScreenHeader title={t(`about.${name}.title`)} />
      <ScrollContent>
        <Card style={styles.summary}>
          <AppText>{t(`about.${name}.summary`)}</AppText>
        </Card>
        {Object.values(sections).map(({ title, body }) => (
          <Section key={title} title={title}>
            {body.split('\n').map((paragraph) => (
              <AppText key={paragraph} color="textSecondary" selectable style={styles.paragraph}>
                {paragraph}
              </AppText>
            ))}
          </Section>
        ))}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { padding: 16 },
  paragraph: { lineHeight: 24 },
});
