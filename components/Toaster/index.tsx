import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastProvider from 'toastify-react-native';

import { Notice } from '@/components/Notice';
import { sizes, spacing } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';

type ToastRendererProps = { text1?: string };

const toastRenderers = {
  success: ({ text1 }: ToastRendererProps) => <ToastMessage tone="success" message={text1} />,
  error: ({ text1 }: ToastRendererProps) => <ToastMessage tone="danger" message={text1} />,
};

/** Shows the toasts of utils/toast. Render it once, last in the root, so that it covers sheets. */
export function Toaster() {
  const insets = useSafeAreaInsets();

  return (
    <ToastProvider
      config={toastRenderers}
      useModal={false}
      topOffset={insets.top + sizes.header + spacing.sm}
    />
  );
}

function ToastMessage({ tone, message }: { tone: 'success' | 'danger'; message?: string }) {
  const { colors } = useTheme();

  return (
    <Notice
      tone={tone}
      title={message}
      isPinned
      style={[styles.toast, { borderColor: colors[tone] }]}
    />
  );
}

const styles = StyleSheet.create({
  toast: { alignSelf: 'stretch', minHeight: 48, marginHorizontal: spacing.page, borderWidth: 1 },
});
