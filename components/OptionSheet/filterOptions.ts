function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
}

/** Keeps the options that contain every word of `query`, ignoring case, accents and apostrophes. */
export function filterOptions<Item extends { label: string; description?: string }>(
  options: readonly Item[],
  query: string,
): Item[] {
  const terms = normalizeSearchText(query).split(/\s+/);

  return options.filter((option) => {
    const text = normalizeSearchText(`${option.label} ${option.description ?? ''}`);
    return terms.every((term) => text.includes(term));
  });
}
