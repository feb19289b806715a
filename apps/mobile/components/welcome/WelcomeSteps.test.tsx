import { fireEvent, screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { selectHomeDistrict, selectHomeDivision, homeDistrictChosen } from '@/redux/profileSlice';
import { store } from '@/redux/store';
import { passTime, renderApp } from '@/testing/renderApp';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ languageCode: 'en' }]) }));
// The permission step has tests of its own.
jest.mock('@/components/notifications/PermissionStep', () => ({
  PermissionStep: ({ onDone }) => jest.requireActual('react').useEffect(onDone, [onDone]) ?? null,
}));

async function press(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await passTime();
}

test('first launch asks for language and district, offline, and only once', async () => {
  await renderApp({ firstLaunch: true, state: 'offline' });
  await press('radio', 'සිංහල');
  await press('button', 'ඉදිරියට');
  await press('radio', 'රත්නපුර');
  expect(screen.getByRole('heading', { name: 'රත්නපුර' })).toBeOnTheScreen();

  screen.unmount();
  await renderApp({ firstLaunch: true, restart: true });
  expect(screen.getByRole('heading', { name: 'රත්නපුර' })).toBeOnTheScreen();
});

test('the district can be skipped, and Home then offers it', async () => {
  await renderApp({ firstLaunch: true });
  await press('button', 'Continue');
  await press('button', 'Skip for now');
  await press('button', /Choose your home district/);
  await press('radio', 'Kandy');
  expect(selectHomeDistrict(store.getState())).toBe('kandy');
});

test('Settings changes the language at once, and a new district drops the old division', async () => {
  await renderApp({ url: '/settings', actions: [homeDistrictChosen('ratnapura')] });
  expect(screen.getByText(/not published by or affiliated with/)).toBeOnTheScreen();
  await press('button', /DS division/);
  await press('radio', 'Ratnapura');
  expect(selectHomeDivision(store.getState())).toBe('LK9112');

  await press('button', /Home district/);
  await press('radio', 'Galle');
  expect(selectHomeDivision(store.getState())).toBeNull();

  await press('radio', 'தமிழ்');
  expect(screen.getByRole('heading', { name: 'அமைப்புகள்' })).toBeOnTheScreen();
});

test('the phone’s language is preselected', async () => {
  jest.mocked(getLocales).mockReturnValue([{ languageCode: 'fr' }, { languageCode: 'ta' }]);
  await renderApp({ firstLaunch: true });
  expect(screen.getByRole('radio', { name: 'தமிழ்' })).toBeChecked();
});
