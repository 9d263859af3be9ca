import type { BusinessPageDetail, NewsPostSummary } from '@/api/generated';

import { buildEmployer } from './user';

export function buildBusinessPage(overrides: Partial<BusinessPageDetail> = {}): BusinessPageDetail {
  const { id, role, displayName, city } = buildEmployer();
  return {
    id: 'page-1',
    name: 'Pennine Freight',
    category: 'logistics',
    city: city!,
    isVerified: false,
    isFollowed: false,
    followerCount: 6,
    openJobCount: 0,
    description: 'Family-run haulier with 60 units.',
    website: 'https://www.example.com',
    owner: { id, role, displayName, isVerified: false },
    shareUrl: 'https://highbeam.test/b/page-1',
    ...overrides,
  };
}

export function buildNewsPost(overrides: Partial<NewsPostSummary> = {}): NewsPostSummary {
  return {
    id: 'news-1',
    page: buildBusinessPage(),
    body: 'Twelve new units arrive in March.',
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}
