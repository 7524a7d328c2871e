import { fireEvent, screen } from '@testing-library/react-native';
import { getButton, getRequestBodies, openEditor, pressButton } from './support';

const RELEASE_TIME = new Date(2099, 3, 3, 18, 30);
const SCHEDULED = { scheduledAt: RELEASE_TIME.toISOString() };

async function pickReleaseTime(user, time) {
  await pressButton(user, /Release time/);
  fireEvent(await screen.findByTestId('date-time-picker'), 'change', time);
}

async function submitSchedule(user) {
  await pressButton(user, 'Schedule');
  await screen.findByText('Release scheduled.');
}

it('sends the picked local time as an instant', async () => {
  const { user } = await openEditor();

  await pickReleaseTime(user, RELEASE_TIME);
  await submitSchedule(user);

  expect(getRequestBodies('scheduleEpisode')).toEqual([SCHEDULED]);
});

it('shows the scheduled time in the device’s time zone', async () => {
  await openEditor(SCHEDULED);

  expect(getButton(/Release time/)).toHaveTextContent(/Fri, Apr 3, 6:30\sPM/);
});

it('starts the picker at the scheduled time', async () => {
  const { user } = await openEditor(SCHEDULED);

  await pressButton(user, /Release time/);
  await submitSchedule(user);

  expect(getRequestBodies('scheduleEpisode')).toEqual([SCHEDULED]);
});

it('saves an edited title with the schedule', async () => {
  const { user, server } = await openEditor();
  await user.paste(screen.getByLabelText('Title'), 'The Storm');

  await pickReleaseTime(user, RELEASE_TIME);
  await submitSchedule(user);

  expect(server.episode.title).toBe('The Storm');
});

it('refuses a time in the past', async () => {
  const { user } = await openEditor();

  await pickReleaseTime(user, new Date(Date.now() - 60_000));
  await pressButton(user, 'Schedule');

  expect(await screen.findByText('Choose a time in the future.')).toBeOnTheScreen();
  expect(getRequestBodies('scheduleEpisode')).toEqual([]);
});

it('cancels a scheduled release', async () => {
  const { user } = await openEditor(SCHEDULED);

  await pressButton(user, /Release time/);
  await pressButton(user, 'Cancel scheduled release');

  expect(await screen.findByText('As soon as I publish')).toBeOnTheScreen();
});

it('is disabled until the video is ready', async () => {
  await openEditor({ status: 'processing' });

  expect(getButton(/Release time/)).toBeDisabled();
});
