import { useState } from 'react';
import { Button } from '../ui/button';
import { ConfirmSheet } from '../ui/sheet';

/** A page cannot open the browser's settings, so this says where they are. */
export function SettingsLink() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Open settings" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ConfirmSheet
          title="Browser settings"
          message="Tap the icon beside this site's address, open its permissions and choose Allow. Then try again."
          actions={[]}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
