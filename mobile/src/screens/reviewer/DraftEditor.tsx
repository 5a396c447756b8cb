import { useNavigation } from '@react-navigation/native';
import { draftBodySchema, resolveAvoidOptions, type Route, type Town } from '@third-exit/core/api';
import { useEffect, useReducer, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AvoidOptions } from '../../components/route/AvoidOptions';
import { ButtonRow } from '../../components/route/ButtonRow';
import { AppText, BottomBar, Button, ErrorBanner, IconButton, Sheet, Spinner, TextField } from '../../components/ui';
import { useSaveDraft } from '../../hooks/mutations/useRouteMutations';
import { useRoutePreview } from '../../hooks/queries/useRoutePreview';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { ScreenProps } from '../../navigation/types';
import { isUnreachableError } from '../../services/api/apiError';
import { SPACING } from '../../theme';
import { formatDistanceAndDuration } from '../../utils/format';
import { EditorMap } from './EditorMap';
import { createEditorState, getRouteWaypoints, reduceEditorState } from './waypointEditor';

const detailsSchema = draftBodySchema.pick({ title: true, avoid: true });

/** Edits `route`, or a new draft in `town` when there is none. */
export function DraftEditor({ route, town }: { route?: Route; town: Town }) {
  const navigation = useNavigation<ScreenProps<'DraftEditor'>['navigation']>();
  const [state, dispatch] = useReducer(reduceEditorState, route?.waypoints ?? [], createEditorState);
  const [openSheet, setOpenSheet] = useState<'avoid' | 'save' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const waypoints = getRouteWaypoints(state.plan);

  const { mutateAsync: saveDraft, data: savedRoute } = useSaveDraft(route?.id);
  const form = useSchemaForm({
    schema: detailsSchema,
    initialValues: { title: route?.title ?? '', avoid: resolveAvoidOptions(route?.avoid) },
    onSubmit: (details) =>
      saveDraft({ ...details, waypoints, townId: route?.townId ?? town.id }, { onSuccess: closeSheet }),
  });
  const preview = useRoutePreview({ waypoints, avoid: form.values.avoid });

  const hasChanges = !savedRoute && (state.undoStack.length > 0 || form.dirty);
  const discardSheet = useDiscardGuard(hasChanges, 'Your changes to this route will be lost.');

  // The discard guard would block a navigation that started before the render in which hasChanges becomes false.
  useEffect(() => {
    if (savedRoute) navigation.popTo('Preview', { routeId: savedRoute.id });
  }, [savedRoute, navigation]);

  return (
    <View style={styles.screen}>
      <EditorMap
        state={state}
        dispatch={dispatch}
        geometry={preview.data?.geometry ?? (state.undoStack.length === 0 ? route?.geometry : undefined)}
        townCentre={town}
        error={preview.error}
        headerAction={
          <IconButton
            icon="options-outline"
            label="Roads to avoid"
            variant="floating"
            onPress={() => setOpenSheet('avoid')}
          />
        }
        onBack={navigation.goBack}
      />
      <BottomBar>
        <View style={styles.summary}>
          <AppText
            variant="section"
            color={preview.data ? 'text' : 'secondaryText'}
            numberOfLines={1}
            style={styles.figures}
          >
            {preview.data ? formatDistanceAndDuration(preview.data) : 'No route yet'}
          </AppText>
          {preview.isFetching && <Spinner />}
        </View>
        {state.selectedIndex === null ? (
          <ButtonRow>
            <Button
              label={state.plan.isLoop ? 'Open the loop' : 'Close the loop'}
              variant="secondary"
              isDisabled={waypoints.length < 2}
              onPress={() => dispatch({ type: 'toggle_loop' })}
            />
            {isUnreachableError(preview.error) ? (
              <Button label="Try again" onPress={preview.refetch} />
            ) : (
              <Button label="Save draft" isDisabled={!preview.data} onPress={() => setOpenSheet('save')} />
            )}
          </ButtonRow>
        ) : (
          <ButtonRow>
            <Button label="Remove waypoint" variant="secondary" onPress={() => dispatch({ type: 'remove_selected' })} />
            <Button label="Done" onPress={() => dispatch({ type: 'select', index: null })} />
          </ButtonRow>
        )}
      </BottomBar>

      <Sheet isVisible={openSheet === 'avoid'} title="Roads to avoid" onClose={closeSheet}>
        <AvoidOptions value={form.values.avoid} onChange={(avoid) => form.setFieldValue('avoid', avoid)} />
        <Button label="Done" onPress={closeSheet} />
      </Sheet>
      <Sheet isVisible={openSheet === 'save'} title="Save draft" onClose={closeSheet}>
        <TextField
          label="Route name"
          hint="Learners will see this name."
          autoCapitalize="sentences"
          returnKeyType="done"
          onSubmitEditing={form.submitForm}
          {...form.getTextFieldProps('title')}
        />
        <ErrorBanner error={form.submitError} />
        <Button label="Save and preview" isLoading={form.isSubmitting} onPress={form.submitForm} />
      </Sheet>
      {discardSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  figures: { flex: 1, fontVariant: ['tabular-nums'] },
});
