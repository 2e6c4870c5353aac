import { useStore } from 'zustand';

import { useRuntime } from '../../runtime/RuntimeContext';
import type { ConnectionState } from './connectionState';

export function useConnectionState<Value>(selectValue: (state: ConnectionState) => Value): Value {
  return useStore(useRuntime().connection.store, selectValue);
}
