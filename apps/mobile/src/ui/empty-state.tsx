import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './icon';
import { Column } from './layout';
import { Text } from './text';

type Props = { icon: IconName; title: string; detail?: string; children?: ReactNode };

export function EmptyState({ icon, title, detail, children }: Props) {
  return (
    <Column padded style={styles.container}>
      <Icon name={icon} tone="accent" size={32} />
      <Column gap={4}>
        <Text variant="title">{title}</Text>
        {detail ? <Text tone="muted">{detail}</Text> : null}
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ container: { paddingVertical: 28, gap: 16 } });
