import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import type { InterfaceIdentity } from '../../database/interfaceRepository';
import { useRuntime } from '../../runtime/RuntimeContext';

interface Pairing {
  mutation: UseMutationResult<void, Error, InterfaceIdentity>;
  startPairing: (identity: InterfaceIdentity) => void;
  cancelPairing: () => void;
}

/** An attempt that is pending when the component unmounts is cancelled. */
export function usePairing(onPaired: () => void): Pairing {
  const { connection, preferences } = useRuntime();
  const abortControllerRef = useRef<AbortController>(null);
  const mutation = useMutation({
    async mutationFn(identity: InterfaceIdentity) {
      abortControllerRef.current = new AbortController();
      await connection.pairInterface(identity, abortControllerRef.current.signal);
      await preferences.updatePreferences({ hasCompletedSetup: true });
    },
  });
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  return {
    mutation,
    startPairing: (identity) => mutation.mutate(identity, { onSuccess: onPaired }),
    cancelPairing() {
      abortControllerRef.current?.abort();
      mutation.reset();
    },
  };
}
