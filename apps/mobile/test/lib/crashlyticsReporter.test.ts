import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { startCrashlyticsReporter } from '../../src/adapters/crashlyticsReporter';
import { redactError } from '../../src/lib/errorRedaction';

jest.mock('@react-native-firebase/crashlytics', () => ({ getCrashlytics: jest.fn(), recordError: jest.fn() }));

const HERMES_FRAMES = '    at parse (native)\n    at readOutbox (address at index.android.bundle:1:48213)';
const REDACTED_FIELDS = { name: 'SyntaxError', message: 'SyntaxError', stack: `SyntaxError\n${HERMES_FRAMES}` };

const originalHandler = ErrorUtils.getGlobalHandler();
const firebaseHandler = jest.fn();

function createHermesError(message: string) {
  return Object.assign(new SyntaxError(message, { cause: message }), {
    stack: `SyntaxError: ${message}\n${HERMES_FRAMES}`,
  });
}

function listOwnFields(error: object = {}) {
  return Object.fromEntries(Object.getOwnPropertyNames(error).map((name) => [name, Reflect.get(error, name)]));
}

beforeEach(() => {
  jest.mocked(getCrashlytics).mockImplementation(() => {
    ErrorUtils.setGlobalHandler(firebaseHandler);
    return {} as never;
  });
});
afterEach(() => ErrorUtils.setGlobalHandler(originalHandler));

describe('startCrashlyticsReporter', () => {
  it('records only the type and frames of a reported error', () => {
    startCrashlyticsReporter().reportError(createHermesError('Unexpected maya@example.com'));

    expect(listOwnFields(jest.mocked(recordError).mock.lastCall?.[1])).toEqual(REDACTED_FIELDS);
  });

  it("passes only the type and frames of an uncaught error to Firebase's handler", () => {
    startCrashlyticsReporter();

    ErrorUtils.getGlobalHandler()(createHermesError('The gate code is 4711'), true);

    expect(listOwnFields(firebaseHandler.mock.lastCall[0])).toEqual(REDACTED_FIELDS);
  });

  it('keeps an uncaught error fatal', () => {
    startCrashlyticsReporter();

    ErrorUtils.getGlobalHandler()(new Error(), true);

    expect(firebaseHandler).toHaveBeenCalledWith(expect.any(Error), true);
  });
});

describe('redactError', () => {
  it('drops a line of the message that resembles a stack frame', () => {
    const error = createHermesError('Meet me\n    at 12 Alder Road 09:30:00');

    expect(listOwnFields(redactError(error))).toEqual(REDACTED_FIELDS);
  });

  it('drops a thrown string', () => {
    expect(redactError('maya@example.com').message).toBe('A value of type string was thrown');
  });
});
