import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

/** Render while the scene lies under the status bar: its sky is dark at the top in every theme. */
export function SceneStatusBar() {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}
