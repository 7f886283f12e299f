import { Text as NativeText, type TextProps } from 'react-native';
import { TYPE, usePalette, type Tone } from './theme';
import { useAnnouncement } from './use-announcement';

type Props = TextProps & { variant?: keyof typeof TYPE; tone?: Tone };

export function Text({ variant = 'body', tone = 'text', style, ...props }: Props) {
  const color = usePalette()[tone];
  return (
    <NativeText
      {...props}
      style={[TYPE[variant], { color, flexShrink: 1, maxWidth: '100%' }, style]}
    />
  );
}

export function Detail(props: Props) {
  return <Text variant="detail" tone="muted" {...props} />;
}

export function Label(props: Props) {
  return <Text variant="label" tone="muted" {...props} />;
}

/** Renders nothing without a message, and is announced when one appears. */
export function ErrorText({ message }: { message: string | null | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" aria-live="assertive" variant="detail" tone="negative">
      {message}
    </Text>
  );
}
