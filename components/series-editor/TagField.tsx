import upperFirst from 'lodash/upperFirst';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Chip from '@/components/ui/Chip';
import Field from '@/components/ui/Field';
import Input from '@/components/ui/Input';
import { LIMITS } from '@/constants/limits';
import { useDiscovery } from '@/hooks/search/use-search-queries';
import type { SeriesFormControl } from '@/hooks/series-editor/use-series-form';
import { addTags } from '@/services/tags';

const MAX_SUGGESTION_COUNT = 6;

interface TagFieldProps {
  control: SeriesFormControl;
}

export default function TagField({ control }: TagFieldProps) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'tags' });
  const popularTags = useDiscovery().data?.tags ?? [];
  const { tags, text } = value;
  const suggestionCount =
    tags.length < LIMITS.tagCount.max ? MAX_SUGGESTION_COUNT - tags.length : 0;
  const suggestedTags = popularTags.filter((tag) => !tags.includes(tag)).slice(0, suggestionCount);

  return (
    <View>
      <Field
        label={t('seriesEditor.tags.label')}
        counter={{ count: addTags(tags, text).length, max: LIMITS.tagCount.max }}
        errorMessage={error?.message}
      >
        <Input
          ref={ref}
          aria-label={t('seriesEditor.tags.label')}
          placeholder={t('seriesEditor.tags.placeholder')}
          value={text}
          hasError={error !== undefined}
          autoCapitalize="none"
          enterKeyHint="done"
          submitBehavior={text === '' ? 'blurAndSubmit' : 'submit'}
          onChangeText={(newText) => onChange({ tags, text: newText })}
          onSubmitEditing={() => onChange({ tags: addTags(tags, text), text: '' })}
        />
      </Field>
      <View style={styles.chips}>
        {tags.map((tag) => (
          <Chip
            key={tag}
            label={upperFirst(tag)}
            aria-label={t('seriesEditor.tags.remove', { tag })}
            fill="accent"
            trailingIcon="close"
            onPress={() => onChange({ tags: tags.filter((other) => other !== tag), text })}
          />
        ))}
        {suggestedTags.map((tag) => (
          <Chip
            key={tag}
            label={upperFirst(tag)}
            aria-label={t('seriesEditor.tags.add', { tag })}
            icon="plus"
            onPress={() => onChange({ tags: [...tags, tag], text })}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginTop: 2 },
});
