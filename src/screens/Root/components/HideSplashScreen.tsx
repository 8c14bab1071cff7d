import { hide } from 'expo-splash-screen';
import { useEffect } from 'react';

export function HideSplashScreen(): null {
  useEffect(() => hide(), []);
  return null;
}
