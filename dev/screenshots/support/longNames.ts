import type { Page } from '@playwright/test';

import { textLimits } from '@/api/generatedLimits';
import { runSql } from '@/test/e2e/support';

const NAME_COLUMNS = [
  ['users', 'display_name', textLimits.UpdateProfileRequest.displayName],
  ['business_pages', 'name', textLimits.BusinessPageInput.name],
  ['work_entries', 'employer_name', textLimits.WorkEntry.employerName],
  ['jobs', 'title', textLimits.JobRequest.title],
  ['groups', 'name', textLimits.GroupInput.name],
  ['call_rooms', 'name', textLimits.CreateCallRoomRequest.name],
  ['streams', 'title', textLimits.CreateStreamRequest.title],
] as const;

const NAME_PATTERNS = [
  'Maximiliana Featherstonehaugh-Wojciechowska of Upper Wensleydale ',
  'عبد الرحمن بن محمد بن عبد العزيز الهاشمي القرشي ',
  'Wolfeschlegelsteinhausenbergerdorff',
  'אברהם יהושע בן שמואל הלוי רוזנבלום ',
];

/** Maps each name in the database to one at its length limit. */
function loadLongNames(): Record<string, string> {
  const selects = NAME_COLUMNS.map(
    ([table, column, { max }]) => `SELECT ${column}, ${max} FROM ${table} WHERE ${column} <> ''`,
  );
  const maxLengths: Record<string, number> = JSON.parse(
    runSql(
      `SELECT json_object_agg(name, max_length) FROM (${selects.join(' UNION ')}) names (name, max_length)`,
    ),
  );
  return Object.fromEntries(
    Object.entries(maxLengths).map(([name, maxLength]) => [
      name,
      ''.padEnd(maxLength, NAME_PATTERNS[name.length % NAME_PATTERNS.length]).trim(),
    ]),
  );
}

/**
 * Replaces the names in page's text with long ones, and returns the function that restores them,
 * so that a scene can go on finding elements by their seeded names.
 */
export async function lengthenNames(page: Page): Promise<() => Promise<void>> {
  const edits = await page.evaluateHandle((longNames) => {
    const alternatives = Object.keys(longNames)
      .sort((first, second) => second.length - first.length)
      .map((name) => name.replace(/\W/g, '\\$&'));
    const namePattern = new RegExp(alternatives.join('|'), 'g');
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const edits = [];
    while (walker.nextNode()) {
      const node = walker.currentNode as Text;
      const original = node.data;
      const edited = original.replace(namePattern, (name) => longNames[name] ?? name);
      if (edited === original) continue;
      node.data = edited;
      edits.push({ node, original, edited });
    }
    return edits;
  }, loadLongNames());

  return () =>
    edits.evaluate((edits) => {
      for (const { node, original, edited } of edits) {
        if (node.data === edited) node.data = original;
      }
    });
}
