import { getApiUrl, setApiUrl } from './apiUrl';

it('removes a trailing slash', () => {
  setApiUrl('https://highbeam.test/');

  expect(getApiUrl()).toBe('https://highbeam.test');
});

it.each([undefined, '', 'highbeam.test'])('rejects %p and names the variable', (url) => {
  expect(() => setApiUrl(url)).toThrow('EXPO_PUBLIC_API_URL');
});
