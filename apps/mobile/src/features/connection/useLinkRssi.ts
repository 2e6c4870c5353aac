import { skipToken, useQuery } from '@tanstack/react-query';

import { useServices } from '../../services/ServicesContext';
import { useIsScreenVisible } from '../../ui/screenVisibility';
import type { ConnectionState } from './connectionState';
import { useConnectionState } from './useConnectionState';

const RSSI_INTERVAL_MS = 2_000;

function selectLinkedId({ status, hint, rememberedInterface }: ConnectionState): string | undefined {
  const isLinked = status === 'live' || status === 'connecting' || hint !== null;
  return isLinked ? rememberedInterface?.id : undefined;
}

/** Returns the signal strength of the link in dBm, or null without a link. Polls while the screen is visible. */
export function useLinkRssi(): number | null {
  const { bluetoothAdapter } = useServices();
  const peripheralId = useConnectionState(selectLinkedId);
  const query = useQuery({
    queryKey: ['linkRssi', peripheralId],
    queryFn: peripheralId === undefined ? skipToken : () => bluetoothAdapter.readRssiDbm(peripheralId),
    enabled: useIsScreenVisible(),
    refetchInterval: RSSI_INTERVAL_MS,
    gcTime: 0,
  });
  return query.isSuccess ? query.data : null;
}
