import { useActorRef } from '@xstate/react';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../../services/services';
import { type RunActor, runMachine } from './run-machine';

/** Starts the machine, and interrupts a run when the user leaves the tab or the app. */
export function useRunActor(): RunActor {
  const { motionMeter, getNowMs, createId } = useServices();
  const actor = useActorRef(runMachine, { input: { motionMeter, getNowMs, createId } });

  useFocusEffect(
    useCallback(() => {
      // iOS is `inactive` under Control Centre or an incoming call, and keeps delivering samples.
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'background') actor.send({ type: 'interrupt' });
      });
      return () => {
        subscription.remove();
        actor.send({ type: 'interrupt' });
      };
    }, [actor]),
  );

  return actor;
}
