import type { CompanionLink } from '@third-exit/core/api';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { LinkCodeCard } from '../../components/account/LinkCodeCard';
import { LinkCodeField, useLinkCodeForm } from '../../components/account/LinkCodeField';
import {
  AppText,
  Button,
  ConfirmSheet,
  ErrorBanner,
  IconButton,
  IconTile,
  ListRow,
  ListSkeleton,
  Section,
  Sheet,
} from '../../components/ui';
import { useCurrentUser } from '../../context/AuthContext';
import { useDeleteCompanionLink } from '../../hooks/mutations/useCompanionLinkMutations';
import { useCompanionLinks } from '../../hooks/queries/useCompanionLinks';
import { useUserSync } from '../../hooks/queries/useUserSync';
import { SPACING } from '../../theme';

export function LinksSection() {
  const { role, linkCode } = useCurrentUser();
  // A companion who removes a link changes the learner's code, so the stored user can be out of date.
  useUserSync();

  if (role === 'reviewer') {
    return (
      <Section title="Linked people">
        <LinkList />
      </Section>
    );
  }
  return role === 'companion' ? (
    <Section title="Linked learners">
      <LinkList emptyMessage="Link with a learner to see their saved routes and history." />
      <AddLearnerButton />
    </Section>
  ) : (
    <Section title="Linked companions">
      <LinkList emptyMessage="No one yet. Give your code to the driver who sits beside you, and they'll see your saved routes and history." />
      <LinkCodeCard linkCode={linkCode} />
    </Section>
  );
}

function LinkList({ emptyMessage }: { emptyMessage?: string }) {
  const { data: links, error, refetch } = useCompanionLinks();
  if (links?.length === 0)
    return (
      <AppText variant="caption" color="secondaryText" style={styles.emptyMessage}>
        {emptyMessage}
      </AppText>
    );
  if (links) return links.map((link) => <LinkRow key={link.id} link={link} />);
  if (!error) return <ListSkeleton rowCount={1} />;
  return (
    <>
      <ErrorBanner error={error} />
      <Button label="Try again" variant="link" onPress={refetch} />
    </>
  );
}

function LinkRow({ link }: { link: CompanionLink }) {
  const isLearner = useCurrentUser().id === link.learnerId;
  const name = isLearner ? link.companionName : link.learnerName;
  const deleteLink = useDeleteCompanionLink();
  const [isConfirming, setIsConfirming] = useState(false);

  function closeSheet() {
    setIsConfirming(false);
    deleteLink.reset();
  }

  return (
    <>
      <ListRow
        title={name}
        leading={<IconTile icon={isLearner ? 'people-outline' : 'car-outline'} />}
        trailing={
          <IconButton icon="close" variant="plain" label={`Remove ${name}`} onPress={() => setIsConfirming(true)} />
        }
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Remove this link?"
        message={
          isLearner
            ? `${name} will no longer see your routes or history, and your link code will change.`
            : `You'll no longer see ${name}'s routes or history. To link again, you'll need their new code.`
        }
        confirmLabel="Remove link"
        isDestructive
        isLoading={deleteLink.isPending}
        error={deleteLink.error}
        onConfirm={() => deleteLink.mutate(link.id, { onSuccess: closeSheet })}
        onCancel={closeSheet}
      />
    </>
  );
}

function AddLearnerButton() {
  const [isOpen, setIsOpen] = useState(false);
  const form = useLinkCodeForm(() => setIsOpen(false));

  return (
    <>
      <Button label="Link with a learner" variant="secondary" icon="add" onPress={() => setIsOpen(true)} />
      <Sheet isVisible={isOpen} title="Enter their code" onClose={() => setIsOpen(false)}>
        <LinkCodeField form={form} />
        <Button label="Link" isLoading={form.isSubmitting} onPress={form.submitForm} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ emptyMessage: { marginBottom: SPACING.small } });
