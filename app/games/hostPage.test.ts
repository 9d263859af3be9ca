import { buildHostPage } from './hostPage';

const launch = {
  launchUrl: 'https://game.test/?a="b"#token=1&matchId=2',
  origin: 'https://game.test',
};

it('lets the frame load only the approved origin', () => {
  expect(buildHostPage(launch, 'Rally', 1)).toContain('frame-src https://game.test"');
});

it("keeps the developer's title and URL as text", () => {
  const page = buildHostPage(launch, '"><script>', 1);

  expect(page).toContain('title="&quot;>&lt;script>"');
  expect(page).toContain('src="https://game.test/?a=&quot;b&quot;#token=1&amp;matchId=2&amp;');
});

it("adds the phone's text size to the fragment", () => {
  expect(buildHostPage(launch, 'Rally', 1.2999999523)).toContain('&amp;fontScale=1.30"');
});
