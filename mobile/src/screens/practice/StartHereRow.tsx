import { SwitchRow } from '../../components/ui';
import { useLocationAccess } from '../../hooks/useLocationAccess';
import type { SchemaForm } from '../../hooks/useSchemaForm';
import type { PracticeFormValues } from './practiceForm';

export function StartHereRow({ form }: { form: SchemaForm<PracticeFormValues> }) {
  const { access, requestAccess } = useLocationAccess();
  const isBlocked = access === 'denied' || access === 'approximate' || access === 'disabled';

  async function setStartingHere(isRequested: boolean) {
    await form.setFieldValue('isStartingHere', isRequested && (await requestAccess()) === 'granted');
  }

  return (
    <SwitchRow
      title="Start from where I'm parked"
      subtitle={isBlocked ? "Allow precise location in your phone's settings to use this." : undefined}
      value={form.values.isStartingHere}
      onChange={setStartingHere}
    />
  );
}
