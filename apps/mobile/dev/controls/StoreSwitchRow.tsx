import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useStore, type StoreApi } from 'zustand';

import { SwitchRow } from '../../src/ui/SwitchRow';

interface StoreSwitchRowProps<Key extends string, State extends Record<Key, boolean>> {
  store: StoreApi<State>;
  stateKey: Key;
  icon: LucideIcon;
  label: string;
  description?: string;
}

/** A switch for one boolean of a stand-in's state. */
export function StoreSwitchRow<Key extends string, State extends Record<Key, boolean>>({
  store,
  stateKey,
  ...rowProps
}: StoreSwitchRowProps<Key, State>): ReactNode {
  const value = useStore(store, (state) => state[stateKey]);
  return (
    <SwitchRow
      value={value}
      onValueChange={(isOn) => store.setState((state) => ({ ...state, [stateKey]: isOn }))}
      {...rowProps}
    />
  );
}
