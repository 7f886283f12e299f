import { Linking } from 'react-native';
import { Button } from '../ui/button';

export function SettingsLink() {
  return <Button label="Open settings" onPress={() => void Linking.openSettings()} />;
}
