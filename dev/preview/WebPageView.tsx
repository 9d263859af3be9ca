import type { WebPageViewProps } from '@/device/WebPageView';

export function WebPageView({ html }: WebPageViewProps) {
  return <iframe title="Web page" srcDoc={html} style={{ flex: 1, border: 0 }} />;
}
