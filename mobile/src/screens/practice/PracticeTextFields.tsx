import { MAX_REQUEST_TEXT_LENGTH } from '@third-exit/core/api';
import { View } from 'react-native';
import { AppText, ListRow, TextField } from '../../components/ui';
import type { SchemaForm } from '../../hooks/useSchemaForm';
import type { PracticeFormValues } from './practiceForm';
import { StartHereRow } from './StartHereRow';

const EXAMPLE_REQUESTS = ['Roundabouts, about 8 km', 'Half an hour of right turns', '5 km of quiet roads'];

export function PracticeTextFields({ form }: { form: SchemaForm<PracticeFormValues> }) {
  const { text } = form.values;
  return (
    <>
      <TextField
        label="What do you want to practise?"
        placeholder="A place, a skill, a distance and anything to avoid"
        hint={`${text.length} of ${MAX_REQUEST_TEXT_LENGTH} characters`}
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        {...form.getTextFieldProps('text')}
      />
      <StartHereRow form={form} />
      {text === '' && (
        <View>
          <AppText variant="captionStrong">Need an idea?</AppText>
          {EXAMPLE_REQUESTS.map((example) => (
            <ListRow
              key={example}
              icon="chatbubble-outline"
              title={example}
              trailing={null}
              onPress={() => form.setFieldValue('text', example)}
            />
          ))}
        </View>
      )}
    </>
  );
}
