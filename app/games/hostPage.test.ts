import { buildHostPage } from './hostPage';

const launch = {
  launchUrl: 'https://game.test/?a="b"#token=1&matchId=2',
  origin: 'https://game.test',
};

it('lets the frame load only the approved origin', () => {
  expect(buildHostPage(launch, 'Rally')).toContain('frame-src https://game.test"');
});

it("keeps the developer's title and URL as text", () => {
  const page = buildHostPage(launch, '"><script>');

  expect(page).toContain('title="&quot;>&lt;script>"');
  expect(page).toContain('src="https://game.test/?a=&quot;b&quot;#token=1&amp;matchId=2"');
});
