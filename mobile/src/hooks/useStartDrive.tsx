import { useNavigation } from '@react-navigation/native';
import type { CompanionLink, Route } from '@third-exit/core/api';
import { type ReactNode, useState } from 'react';
import { LearnerSheet } from '../components/guidance/LearnerSheet';
import { type DriveBlocker, StartDriveNotice } from '../components/guidance/StartDriveNotice';
import { useCurrentUser } from '../context/AuthContext';
import { useMotionMonitor, useMotionStatus } from '../context/MotionContext';
import { useAdapters } from '../platform/adapters';
import { waitForSnapshot } from '../services/motion/waitForSnapshot';
import { useCompanionLinks } from './queries/useCompanionLinks';
import { useLocationAccess } from './useLocationAccess';

const PARKED_TIMEOUT_MS = 15_000;

interface StartDriveControls {
  startDrive(): void;
  isDisabled: boolean;
  isStarting: boolean;
  /** The reason why the drive cannot start, and a companion's choice of learner. Render it above the button. */
  notice: ReactNode;
}

/** Opens Drive once the car is parked, precise location is on, the phone can speak, and the learner is known. */
export function useStartDrive(route: Pick<Route, 'id'>): StartDriveControls {
  const navigation = useNavigation();
  const { speech } = useAdapters();
  const user = useCurrentUser();
  const monitor = useMotionMonitor();
  const isParked = useMotionStatus() === 'parked';
  const { access, requestAccess, openSettings } = useLocationAccess();
  const links = useCompanionLinks();
  const [isStarting, setIsStarting] = useState(false);
  const [failedCheck, setFailedCheck] = useState<'notParked' | 'noVoice' | null>(null);
  const [learnerChoices, setLearnerChoices] = useState<CompanionLink[] | null>(null);

  if (failedCheck === 'notParked' && isParked) setFailedCheck(null);

  /** The parked check comes first, because granting the permission restarts the 10 seconds that it measures. */
  async function runChecks(): Promise<boolean> {
    setFailedCheck(isParked ? null : 'notParked');
    const { status } = await waitForSnapshot(monitor, (motion) => motion.status !== 'settling', PARKED_TIMEOUT_MS);
    if (status !== 'parked' || (await requestAccess()) !== 'granted') return false;
    const hasVoice = await speech.prepareVoice();
    if (!hasVoice) setFailedCheck('noVoice');
    return hasVoice;
  }

  async function getLearnerLinks(): Promise<CompanionLink[]> {
    if (user.role !== 'companion') return [];
    return links.data ?? (await links.refetch()).data ?? [];
  }

  function openDrive(learnerId: string | undefined): void {
    setLearnerChoices(null);
    navigation.navigate('Drive', { routeId: route.id, learnerId });
  }

  async function startDrive(): Promise<void> {
    setIsStarting(true);
    const learnerLinks = (await runChecks()) ? await getLearnerLinks() : null;
    setIsStarting(false);
    if (!learnerLinks || !navigation.isFocused()) return;
    if (learnerLinks.length > 1) setLearnerChoices(learnerLinks);
    else openDrive(learnerLinks[0]?.learnerId);
  }

  const accessBlocker = access === 'granted' || access === 'undetermined' ? null : access;
  const blocker: DriveBlocker | null = accessBlocker ?? failedCheck;
  return {
    startDrive: () => void startDrive(),
    isDisabled: accessBlocker !== null,
    isStarting,
    notice: (
      <>
        {blocker && <StartDriveNotice blocker={blocker} onOpenSettings={accessBlocker ? openSettings : undefined} />}
        {learnerChoices && (
          <LearnerSheet links={learnerChoices} onSelect={openDrive} onClose={() => setLearnerChoices(null)} />
        )}
      </>
    ),
  };
}
