export interface ReleaseSettings {
  apiUrl: string;
  googleClientId: string;
}

/** Validates the settings that were compiled into a release build. */
export function parseReleaseSettings({
  apiUrl,
  googleClientId,
}: Partial<ReleaseSettings>): ReleaseSettings {
  if (!apiUrl || !/^https:\/\/[^\s/]/.test(apiUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// address, but is "${apiUrl ?? ''}"`);
  }
  if (!googleClientId) {
    throw new Error(
      'EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID or EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID is not set for this platform',
    );
  }
  return { apiUrl: apiUrl.replace(/\/+$/, ''), googleClientId };
}
