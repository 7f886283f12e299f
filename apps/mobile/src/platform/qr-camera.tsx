import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState, StyleSheet } from 'react-native';
import { EmptyState } from '../ui/empty-state';
import { SettingsLink } from './settings-link';

/** Reports each QR code in view, many times a second. Loaded on demand. */
export default function QrCamera({ onCode }: { onCode: (text: string) => void }) {
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });
  const [hasFailed, setHasFailed] = useState(false);
  // The driver may come back from the system's settings with the permission granted.
  useEffect(() => {
    const listener = AppState.addEventListener('change', () => void refreshPermission());
    return () => listener.remove();
  }, [refreshPermission]);

  if (!permission) return null;

  if (!permission.granted || hasFailed) {
    return (
      <EmptyState
        icon="scan"
        title="The camera is not available"
        detail="Allow it in settings, or close this and tick riders on the list."
      >
        <SettingsLink />
      </EmptyState>
    );
  }
  return (
    <CameraView
      style={styles.camera}
      facing="back"
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onCode(data)}
      onMountError={() => setHasFailed(true)}
    />
  );
}

const styles = StyleSheet.create({ camera: { flex: 1 } });
