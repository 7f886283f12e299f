import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { navigateBack } from '../navigation/navigate';
import { IconButton } from './button';
import { Board, Column, Row, Rule } from './layout';
import { Text } from './text';
import { LARGE_TARGET, MARGIN, usePalette } from './theme';

type ScreenProps = {
  title: string;
  /** A `tab` sits above the tab bar, and a `root` has nothing to go back to. */
  kind?: 'pushed' | 'tab' | 'root';
  headerActions?: ReactNode;
  children: ReactNode;
};

export function Screen({ title, kind = 'pushed', headerActions, children }: ScreenProps) {
  const insets = useSafeAreaInsets();
  const { background } = usePalette();
  // On web an inactive tab stays in the page, where the keyboard could still reach it.
  const isHidden = !useIsFocused() && Platform.OS === 'web';

  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={[styles.fill, { backgroundColor: background }, isHidden && styles.hidden]}
    >
      <Board style={{ paddingTop: insets.top }}>
        <Row gap={0} style={styles.header}>
          {kind === 'pushed' && <IconButton icon="back" label="Back" onPress={navigateBack} />}
          <Text
            role="heading"
            variant="title"
            maxFontSizeMultiplier={1.5}
            style={[styles.fill, kind !== 'pushed' && styles.rootTitle]}
          >
            {title}
          </Text>
          {headerActions}
        </Row>
      </Board>
      <View style={[styles.fill, kind !== 'tab' && { paddingBottom: insets.bottom }]}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

export function ScrollArea({ children }: { children: ReactNode }) {
  return (
    // Focusable on web, so that a keyboard can scroll content that has no controls.
    <ScrollView
      keyboardShouldPersistTaps="handled"
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
    >
      {children}
    </ScrollView>
  );
}

/** Holds a screen's main action below its scrolling content, and above the keyboard. */
export function Footer({ children }: { children: ReactNode }) {
  return (
    <View>
      <Rule />
      <Column gap={8} style={styles.footer}>
        {children}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
  header: { minHeight: LARGE_TARGET, padding: 4 },
  rootTitle: { paddingLeft: MARGIN - 4 },
  footer: { paddingHorizontal: MARGIN, paddingVertical: 12 },
});
