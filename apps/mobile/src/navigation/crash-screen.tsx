import type { ErrorBoundaryProps } from 'expo-router';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { Board } from '../ui/layout';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <Board fill style={{ justifyContent: 'center' }}>
      <EmptyState
        icon="warning"
        title="Something went wrong"
        detail="Your trips and tickets are safe."
      >
        <Button variant="primary" label="Try again" onPress={retry} />
      </EmptyState>
    </Board>
  );
}
