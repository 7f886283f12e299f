import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { Pressable, StyleSheet } from 'react-native';
import { Icon, type IconName } from '../ui/icon';
import { Board, Row } from '../ui/layout';
import { Text } from '../ui/text';
import { AMBER, BOARD, LARGE_TARGET } from '../ui/theme';

const TABS: { name: string; label: string; icon: IconName }[] = [
  { name: 'index', label: 'Home', icon: 'home' },
  { name: 'trips', label: 'My Trips', icon: 'ticket' },
  { name: 'receipts', label: 'Receipts', icon: 'receipt' },
  { name: 'profile', label: 'Profile', icon: 'profile' },
];

function renderTabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <Board role="navigation" style={{ paddingBottom: insets.bottom }}>
      <Row role="tablist" gap={0}>
        {TABS.map(({ name, label, icon }) => {
          const isSelected = state.routes[state.index]?.name === name;
          const tone = isSelected ? 'accent' : 'muted';
          return (
            <Pressable
              key={name}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={({ pressed }) => [
                styles.tab,
                isSelected && styles.selected,
                pressed && styles.pressed,
              ]}
            >
              <Icon name={icon} tone={tone} size={22} />
              <Text variant="strong" tone={tone} maxFontSizeMultiplier={1.3} style={styles.label}>
                {label}
              </Text>
            </Pressable>
          );
        })}
      </Row>
    </Board>
  );
}

export function RiderTabs() {
  return <Tabs screenOptions={{ headerShown: false }} tabBar={renderTabBar} />;
}

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    minHeight: LARGE_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderTopWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: AMBER },
  pressed: { backgroundColor: BOARD.pressed },
  label: { fontSize: 13, lineHeight: 16 },
});
