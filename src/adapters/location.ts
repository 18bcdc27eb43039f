import * as Location from 'expo-location';

/** blocked: denied permanently, so only the system settings can grant it. */
export type LocationPermission = 'granted' | 'undetermined' | 'denied' | 'blocked';

export type PositionResult =
  | { status: 'located'; lat: number; lng: number }
  | { status: 'denied' | 'blocked' | 'disabled' | 'timeout' | 'failed' };

export interface DeviceLocation {
  /** Reads the permission without prompting. */
  getPermission: () => Promise<LocationPermission>;
  /** Prompts for the permission if necessary. Never rejects. */
  getPosition: () => Promise<PositionResult>;
}

export const positionTimeoutMs = 12_000;

async function getPermission(): Promise<LocationPermission> {
  const { status, canAskAgain } = await Location.getForegroundPermissionsAsync();
  return status === 'denied' && !canAskAgain ? 'blocked' : status;
}

// getCurrentPositionAsync has no timeout of its own, and can wait indefinitely indoors.
function readPositionWithTimeout(): Promise<PositionResult> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve({ status: 'timeout' }), positionTimeoutMs);
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })
      .then(({ coords }) =>
        resolve({ status: 'located', lat: coords.latitude, lng: coords.longitude }),
      )
      .catch(reject)
      .finally(() => clearTimeout(timer));
  });
}

async function getPosition(): Promise<PositionResult> {
  try {
    if (!(await Location.hasServicesEnabledAsync())) {
      return { status: 'disabled' };
    }
    const { granted, canAskAgain } = await Location.requestForegroundPermissionsAsync();
    if (!granted) {
      return { status: canAskAgain ? 'denied' : 'blocked' };
    }
    return await readPositionWithTimeout();
  } catch {
    return { status: 'failed' };
  }
}

export const nativeLocation: DeviceLocation = { getPermission, getPosition };
