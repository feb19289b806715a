import { openURL } from 'expo-linking';
import { dial, openLink } from './links';

beforeEach(() => jest.mocked(openURL).mockClear());

test.each(['javascript:void(0)', 'tel:119', 'file:///notice.pdf', 'lankainfo://settings', ''])(
  'refuses to open "%s"',
  async (url) => {
    expect(await openLink(url)).toBe(false);
    expect(openURL).not.toHaveBeenCalled();
  },
);

test('dials the digits alone, and says when the device cannot call', async () => {
  jest.mocked(openURL).mockRejectedValueOnce(new Error('no dialler'));
  expect(await dial('+94 11 213-6222')).toBe(false);
  expect(openURL).toHaveBeenCalledWith('tel:+94112136222');
});
