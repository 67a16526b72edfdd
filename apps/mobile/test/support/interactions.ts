import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as ImagePicker from 'expo-image-picker';
import { Alert } from 'react-native';
import { createCachedFile } from './files';

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function openTab(tabName: string) {
  return pressControl('tab', new RegExp(`^${tabName}`));
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function pressAlertButton(buttonText: string) {
  const button = await waitFor(() => {
    const match = jest.mocked(Alert.alert).mock.lastCall?.[2]?.find(({ text }) => text === buttonText);
    if (!match) throw new Error(`The latest alert has no button "${buttonText}"`);
    return match;
  });
  act(() => void button.onPress?.());
}

/** Presses the button that opens the photo menu, then picks `photoCount` photos from the library. */
export async function pickLibraryPhotos(buttonName: string, photoCount: number) {
  const assets = Array.from({ length: photoCount }, () => ({ uri: createCachedFile(), width: 1, height: 1 }));
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValueOnce({ canceled: false, assets });
  await pressButton(buttonName);
  const libraryButton = await screen.findByRole('button', { name: 'Choose from library' });
  await act(async () => fireEvent.press(libraryButton));
}

type TestElement = ReturnType<typeof screen.getByText>;

/** FlashList recycles its cells, so their order in the tree differs from their order on screen. */
function getCellIndex(element: TestElement | null): number {
  if (!element) return -1;
  return 'item' in element.props && 'index' in element.props ? element.props.index : getCellIndex(element.parent);
}

/** Returns the visible texts that match `pattern`, in screen order. */
export function listTexts(pattern: RegExp) {
  return screen
    .queryAllByText(pattern)
    .sort((first, second) => getCellIndex(first) - getCellIndex(second))
    .map((element) => element.children.join(''));
}
