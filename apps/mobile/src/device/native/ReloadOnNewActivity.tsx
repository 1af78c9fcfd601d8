import { reloadAppAsync } from 'expo';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Platform } from 'react-native';

let hasMounted = false;

/**
 * Android can destroy the Activity and mount the root again in the same JavaScript runtime. expo-speech shuts its
 * engine down with the Activity, and creates one only with a new runtime.
 */
export function ReloadOnNewActivity({ children }: PropsWithChildren): ReactNode {
  const [isNewActivity] = useState(Platform.OS === 'android' && hasMounted);

  useEffect(() => {
    hasMounted = true;
    if (isNewActivity) void reloadAppAsync('The Activity was recreated');
  }, [isNewActivity]);

  return isNewActivity ? null : children;
}
