import type { LinkService } from '@/device/links';

/** The page's path is the launch link: `/groups` stands for `highbeam://groups`. */
export const links: LinkService = {
  subscribe(listener) {
    const emitLink = () => listener(`highbeam:/${location.pathname}${location.search}`);
    emitLink();
    window.addEventListener('popstate', emitLink);
    return () => window.removeEventListener('popstate', emitLink);
  },
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
};
