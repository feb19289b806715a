import { HOUR, toIso } from '@lanka/core/time';
import { fireEvent, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Share } from 'react-native';
import { languageChosen } from '@/redux/profileSlice';
import { anAlert, NOW } from '@/testing/alerts';
import { passTime, renderApp } from '@/testing/renderApp';

const alert = anAlert({
  id: 'landslide:ratnapura:2027-01-06T16:00',
  severity: 'emergency',
  revision: 2,
  areas: [{ district: 'ratnapura', division: 'LK9112', name: 'Rathnapura', severity: 'emergency' }],
});
const encoded = encodeURIComponent(alert.id);

function open(detail, options = {}) {
  return renderApp({
    url: `/alert/${encoded}`,
    now: NOW,
    routes: { [`GET /alerts/${encoded}`]: detail },
    ...options,
  });
}

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await passTime();
}

test('shows advice, issuer and earlier versions, and calls, opens and shares', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await open({ ...alert, history: [anAlert({ issuedAt: toIso(NOW - 24 * HOUR) })] });
  expect(screen.getByText(/move to a safe place now/)).toBeOnTheScreen();
  expect(screen.getByText('National Building Research Organisation')).toBeOnTheScreen();
  expect(screen.getByText('4:30 pm yesterday · Warning')).toBeOnTheScreen();

  await press('Call 117');
  expect(openURL).toHaveBeenLastCalledWith('tel:117');
  await press('Source');
  expect(openURL).toHaveBeenLastCalledWith(alert.sourceUrl);
  await press('Share');
  expect(share.mock.lastCall[0].message).toContain('Level 3: Ratnapura');
});

test('English text under Tamil carries the fallback marker', async () => {
  await open({ ...alert, history: [] }, { actions: [languageChosen('ta')] });
  expect(screen.getByText('ஆங்கிலத்தில் மட்டும்')).toBeOnTheScreen();
  expect(screen.getByText(alert.body.en)).toBeOnTheScreen();
  expect(screen.getByText('தேசிய கட்டட ஆராய்ச்சி நிறுவனம்')).toBeOnTheScreen();
});

test('a listed alert opens from a cold start, offline', async () => {
  await renderApp({ now: NOW, routes: { 'GET /alerts': [alert] } });
  screen.unmount();
  await open(undefined, { restart: true, state: 'offline' });
  expect(screen.getByText('Level 3: move to a safe place')).toBeOnTheScreen();
});

test('a cancellation in the list wins over an older copy of the alert', async () => {
  const routes = {
    'GET /alerts': [{ ...alert, status: 'cancelled' }],
    [`GET /alerts/${encoded}`]: { ...alert, history: [] },
  };
  await open(undefined, { routes });
  expect(screen.getByText('Cancelled · Landslide')).toBeOnTheScreen();
  expect(screen.queryByText('What to do')).toBeNull();
});

test('an unknown alert leads to the current ones', async () => {
  await open(undefined);
  await press('See current alerts');
  expect(screen.getByText('Show past')).toBeOnTheScreen();
});
