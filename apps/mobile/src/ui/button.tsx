import { ActivityIndicator, Pressable, StyleSheet } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { AMBER, CHARCOAL, LARGE_TARGET, MIN_TARGET, usePalette } from './theme';

export type ButtonProps = {
  label: string;
  /** Replaces `label` for screen readers, where several buttons share one label. */
  accessibleLabel?: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'danger' | 'link';
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Shares the width of a row. */
  grow?: boolean;
};

export function Button({
  label,
  variant = 'secondary',
  icon,
  isBusy,
  isDisabled,
  ...props
}: ButtonProps) {
  const palette = usePalette();
  const colors = {
    primary: CHARCOAL,
    secondary: palette.text,
    danger: palette.negative,
    link: palette.accent,
  };
  const color = isDisabled ? palette.muted : colors[variant];

  return (
    <Pressable
      role="button"
      aria-label={props.accessibleLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => props.onPress()}
      style={({ pressed }) => [
        styles.button,
        { borderColor: palette.outline },
        variant === 'primary' && styles.primary,
        variant === 'link' && styles.link,
        isDisabled && { backgroundColor: palette.pressed, borderColor: palette.pressed },
        props.grow && styles.grow,
        pressed && styles.pressed,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Text variant="strong" style={{ color, textAlign: 'center' }}>
        {label}
      </Text>
    </Pressable>
  );
}

type IconButtonProps = Pick<ButtonProps, 'label' | 'onPress'> & {
  icon: IconName;
  badgeCount?: number;
};

export function IconButton({ label, icon, onPress, badgeCount = 0 }: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.iconButton, pressed && styles.pressed]}
    >
      <Icon name={icon} size={22} />
      {badgeCount > 0 && (
        <Text variant="label" maxFontSizeMultiplier={1.3} style={styles.badge}>
          {Math.min(badgeCount, 99)}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    minWidth: MIN_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderWidth: 1,
  },
  primary: { minHeight: LARGE_TARGET, backgroundColor: AMBER, borderColor: AMBER },
  link: { minHeight: MIN_TARGET, paddingHorizontal: 0, borderWidth: 0 },
  grow: { flexGrow: 1, alignSelf: 'stretch' },
  pressed: { opacity: 0.6 },
  iconButton: { width: 48, height: 48, alignItems: 'center', justifyContent: 'center' },
  badge: {
    position: 'absolute',
    top: 4,
    right: 4,
    paddingHorizontal: 4,
    letterSpacing: 0,
    color: CHARCOAL,
    backgroundColor: AMBER,
  },
});
