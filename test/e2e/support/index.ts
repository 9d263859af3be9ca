export { expect } from '@playwright/test';

export * from './accounts';
export { runSql } from './database';
export { test } from './fixtures';
export * from './interceptors';
export { enableLargeText } from './largeText';
export { openLink } from './links';
export * from './requests';
export { getStack } from './stack';
