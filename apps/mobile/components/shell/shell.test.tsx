import { fireEvent, screen } from '@testing-library/react-native';
import { languageChosen } from '@/redux/profileSlice';
import { anAlert, NOW } from '@/testing/alerts';
import { renderApp } from '@/testing/renderApp';

test('the tab bar opens the alerts, in the chosen language', async () => {
  const backend = await renderApp({
    now: NOW,
    routes: { 'GET /alerts': [anAlert()] },
    actions: [languageChosen('ta')],
  });
  fireEvent.press(screen.getByRole('tab', { name: 'எச்சரிக்கை' }));
  expect(await screen.findByText('நிலை 2: வெளியேறத் தயாராக இருங்கள்')).toBeOnTheScreen();
  expect(backend.requests[0].headers['Accept-Language']).toBe('ta');
});

test.each(['/', '/alerts', '/more', '/settings'])(
  'the demo is marked as a drill on %s',
  async (url) => {
    await renderApp({
      url,
      routes: { 'GET /health': { status: 'ok', version: '1', drill: true } },
    });
    expect(screen.getByText('Drill: nothing here is real')).toBeOnTheScreen();
  },
);
