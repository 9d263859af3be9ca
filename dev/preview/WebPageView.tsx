import type { WebPageViewProps } from '@/device/WebPageView';

import { getSetting } from './settings';

export function canIsolateWebPages(): boolean {
  return getSetting('canIsolateWebPages') !== 'false';
}

export function WebPageView({ html }: WebPageViewProps) {
  return <iframe title="Web page" srcDoc={html} style={{ flex: 1, border: 0 }} />;
}
