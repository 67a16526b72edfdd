import { waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { pushNotifications } from '../../src/adapters/pushNotifications';

const mockSubscription = { remove: jest.fn() };

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: false, canAskAgain: true })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
  getDevicePushTokenAsync: jest.fn(async () => ({ type: 'android', data: 'first' })),
  addPushTokenListener: jest.fn(() => mockSubscription),
  setNotificationHandler: jest.fn(),
  addNotificationReceivedListener: jest.fn(() => mockSubscription),
  addNotificationResponseReceivedListener: jest.fn(() => mockSubscription),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
}));

const nativeModule = jest.mocked(Notifications);

function buildResponse(identifier: string) {
  return { notification: { request: { identifier, content: { data: { targetId: identifier } } } } } as never;
}

function buildNotification(kind: string, targetId: string) {
  return {
    request: { identifier: `${kind}:${targetId}`, content: { data: { kind, targetId, recipientId: '1' } } },
  } as never;
}

function watchTapsAfterLaunch(launchIdentifier: string) {
  const onTap = jest.fn();
  nativeModule.getLastNotificationResponse.mockReturnValueOnce(buildResponse(launchIdentifier));
  pushNotifications.watchTaps(onTap);
  return onTap;
}

function emitTap(identifier: string) {
  nativeModule.addNotificationResponseReceivedListener.mock.lastCall?.[0](buildResponse(identifier));
}

describe('permission', () => {
  it.each([
    ['granted', { granted: true, canAskAgain: true }],
    ['undetermined', { granted: false, canAskAgain: true, status: 'denied' }],
    ['denied', { granted: false, canAskAgain: false }],
  ])('is %s for %j', async (expectedPermission, nativePermission) => {
    nativeModule.getPermissionsAsync.mockResolvedValueOnce(nativePermission as never);

    expect(await pushNotifications.getPermission()).toBe(expectedPermission);
  });

  it('is denied after a refusal, although the system could ask again', async () => {
    await pushNotifications.requestPermission();

    expect(await pushNotifications.getPermission()).toBe('denied');
  });

  it('is requested with a channel on Android only', async () => {
    await pushNotifications.requestPermission();

    expect(nativeModule.setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  });
});

describe('token', () => {
  it('is reported with its platform', async () => {
    const pushToken = await new Promise((resolve) => pushNotifications.watchToken(resolve));

    expect(pushToken).toEqual({ token: 'first', platform: 'android' });
  });

  it('is reported when the system supplies it after a failed request', async () => {
    const onToken = jest.fn();
    nativeModule.getDevicePushTokenAsync.mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'));
    pushNotifications.watchToken(onToken);
    await waitFor(() => expect(nativeModule.getDevicePushTokenAsync).toHaveBeenCalled());

    nativeModule.addPushTokenListener.mock.lastCall?.[0]({ type: 'ios', data: 'second' });

    expect(onToken.mock.calls).toEqual([[{ token: 'second', platform: 'ios' }]]);
  });
});

describe('taps', () => {
  it('reports the launching tap once when it also arrives as an event', () => {
    const onTap = watchTapsAfterLaunch('1');

    emitTap('1');

    expect(onTap.mock.calls).toEqual([[{ targetId: '1' }]]);
  });

  it('reports a later tap', () => {
    const onTap = watchTapsAfterLaunch('1');

    emitTap('2');

    expect(onTap.mock.calls).toEqual([[{ targetId: '1' }], [{ targetId: '2' }]]);
  });

  it('clears the launching tap, so the next sign-in does not repeat it', () => {
    watchTapsAfterLaunch('1');

    expect(nativeModule.clearLastNotificationResponse).toHaveBeenCalled();
  });
});

it('shows a foreground push as a banner with sound', async () => {
  pushNotifications.showForegroundPushes(jest.fn());

  const behavior = await nativeModule.setNotificationHandler.mock.lastCall?.[0]?.handleNotification({} as never);

  expect(behavior).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
});

it("dismisses only the given conversation's pushes", async () => {
  nativeModule.getPresentedNotificationsAsync.mockResolvedValueOnce([
    buildNotification('message', '7'),
    buildNotification('message', '8'),
    buildNotification('like', '7'),
  ]);

  await pushNotifications.dismissMessagePushes('7');

  expect(nativeModule.dismissNotificationAsync.mock.calls).toEqual([['message:7']]);
});

it.each(['watchToken', 'watchTaps', 'showForegroundPushes'] as const)('unsubscribes from %s', (methodName) => {
  const unsubscribe = pushNotifications[methodName](jest.fn());

  unsubscribe();

  expect(mockSubscription.remove).toHaveBeenCalledTimes(1);
});
