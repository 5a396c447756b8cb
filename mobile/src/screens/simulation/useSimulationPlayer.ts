import type { Route } from '@third-exit/core/api';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { useCurrentUser } from '../../context/AuthContext';
import { useMotionStatus } from '../../context/MotionContext';
import { useSessionOutbox } from '../../context/SessionOutboxContext';
import { useSettings } from '../../context/SettingsContext';
import { useSpeechQueue } from '../../context/SpeechContext';
import { createSimulationPlayer, type SimulationPlayer } from '../../services/guidance/simulationPlayer';
import { startSession } from '../../services/sessions/sessionRecorder';

/** Plays the route, as one session, for as long as the calling component is mounted. */
export function useSimulationPlayer(route: Route): SimulationPlayer {
  const { settings } = useSettings();
  const user = useCurrentUser();
  const outbox = useSessionOutbox();
  const speechQueue = useSpeechQueue();
  const isCarMoving = useMotionStatus() === 'moving';
  const [player] = useState(() => createSimulationPlayer(route, settings, speechQueue));

  const startSimulation = useEffectEvent(() => {
    const owner = { userId: user.id, userName: user.displayName };
    const session = startSession(outbox, { route, mode: 'simulation', owner });
    const unsubscribe = player.subscribe(() => session.recordProgress(player.getSnapshot().view.pointsPassed));
    player.restart();
    return () => {
      player.stop();
      unsubscribe();
      session.endSession();
    };
  });
  useEffect(() => startSimulation(), []);

  // In a moving car, a simulated prompt could be taken for a real one.
  useEffect(() => {
    if (isCarMoving) player.stop();
  }, [player, isCarMoving]);

  // The app gets no fixes in the background, so it could not tell that the car has moved off.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') player.stop();
    });
    return () => subscription.remove();
  }, [player]);

  return player;
}
