import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton, type ButtonProps } from './button';
import { Board, Column, Row } from './layout';
import { ScrollArea } from './screen';
import { ErrorText, Text } from './text';
import { MARGIN, MAX_APP_WIDTH, usePalette } from './theme';

type SheetProps = {
  title: string;
  onClose: () => void;
  isFullHeight?: boolean;
  children: ReactNode;
};

/** A modal panel, open while it is mounted. Android's back button and Escape close it. */
export function Sheet({ title, onClose, isFullHeight, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  const { background } = usePalette();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: insets.top }]}
      >
        <View
          style={[
            styles.panel,
            isFullHeight && styles.fill,
            { backgroundColor: background, paddingBottom: insets.bottom },
          ]}
        >
          <Board>
            <Row style={styles.header}>
              <Text role="heading" variant="title" style={styles.fill}>
                {title}
              </Text>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </Row>
          </Board>
          {children}
        </View>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

type ConfirmSheetProps = Pick<SheetProps, 'title' | 'onClose'> & {
  message: string;
  actions: ButtonProps[];
  error?: Error | null;
};

export function ConfirmSheet({ message, actions, error, ...sheet }: ConfirmSheetProps) {
  return (
    <Sheet {...sheet}>
      <ScrollArea>
        <Column padded>
          <Text>{message}</Text>
          <ErrorText message={error?.message} />
          {actions.map((action) => (
            <Button key={action.label} {...action} />
          ))}
          <Button variant="link" label="Go back" onPress={sheet.onClose} />
        </Column>
      </ScrollArea>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: '#000000B3',
  },
  panel: { zIndex: 1, width: '100%', maxWidth: MAX_APP_WIDTH, maxHeight: '100%' },
  header: { paddingLeft: MARGIN, padding: 4 },
});
