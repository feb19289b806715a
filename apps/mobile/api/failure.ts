import { isAxiosError } from 'axios';
import { getNetworkStateAsync, type NetworkState } from 'expo-network';

/** `refused` is a 4xx reply. `server` is no reply on a working network, a 5xx or a garbled reply. */
export type FailureKind = 'offline' | 'server' | 'refused';

export class ApiFailure extends Error {
  constructor(
    readonly kind: FailureKind,
    readonly status?: number,
    readonly body?: unknown,
  ) {
    super(`The request failed: ${kind}`);
  }
}

export function isOnline({ isConnected, isInternetReachable }: NetworkState): boolean {
  return isConnected !== false && isInternetReachable !== false;
}

/** Says whose fault a failed request was, so that a dead server is never blamed on the phone. */
export async function explainFailure(error: unknown): Promise<ApiFailure> {
  if (!isAxiosError(error)) return new ApiFailure('server');
  if (error.response) {
    const { status, data } = error.response;
    return new ApiFailure(status < 500 ? 'refused' : 'server', status, data);
  }
  const online = await getNetworkStateAsync().then(isOnline, () => true);
  return new ApiFailure(online ? 'server' : 'offline');
}
