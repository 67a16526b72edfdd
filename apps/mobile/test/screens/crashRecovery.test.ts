import { screen } from '@testing-library/react-native';
import { writeStoredSignIn } from '../../src/lib/storedSignIn';
import { fakeAdapters } from '../support/adapters';
import { launchApp } from '../support/app';
import { pressButton } from '../support/interactions';
import { createTestUser } from '../support/server';

const MOUNT_ERROR = new Error('Native module failed');

async function launchWithMountError() {
  const user = await createTestUser();
  await writeStoredSignIn(fakeAdapters.tokenStorage, { userId: user.id, token: user.token });
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(fakeAdapters.pushNotifications, 'watchTaps').mockImplementationOnce(() => {
    throw MOUNT_ERROR;
  });
  await launchApp();
  await screen.findByText('Something went wrong');
}

it('reports the error of a component', async () => {
  await launchWithMountError();

  expect(fakeAdapters.crashReporter.reportError.mock.calls).toEqual([[MOUNT_ERROR]]);
});

it('returns to the signed-in app on Try again', async () => {
  await launchWithMountError();

  await pressButton('Try again');

  expect(await screen.findByRole('tab', { name: 'Feed' })).toBeOnTheScreen();
});
