import { act, screen, waitFor } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { launchSignedIn } from '../support/app';
import { pickDateTime } from '../support/chapters';
import { setOnline } from '../support/device';
import { createCachedFile } from '../support/files';
import { enterText, pressButton, pressControl } from '../support/interactions';
import { createTestProject, createTestUser, fetchOwnProfile, uploadTestMedia } from '../support/server';

describe('licences', () => {
  const expiredLicense = { name: 'Crane Operator', expiresOn: '2020-03-31' };

  async function openProfile(credentials: object[]) {
    const user = await createTestUser({ credentials });
    await launchSignedIn(user, 'Profile');
    return user;
  }

  it('shows a saved licence number on the profile', async () => {
    await openProfile([{ name: 'PE' }]);
    await pressButton('Edit profile');
    await enterText('Licence number', '004821');

    await pressButton('Save');

    expect(await screen.findByText('Licence no. 004821')).toBeOnTheScreen();
  });

  it('shows a picked expiry date on the profile', async () => {
    await openProfile([{ name: 'PE' }]);
    await pressButton('Edit profile');
    await pickDateTime(/^Expiry date/, new Date(2090, 5, 30, 23, 30));

    await pressButton('Save');

    expect(await screen.findByText('Expires 30 June 2090')).toBeOnTheScreen();
  });

  it('clears an expiry date', async () => {
    const user = await openProfile([expiredLicense]);
    await pressButton('Edit profile');
    await pressButton('Clear expiry date');

    await pressButton('Save');

    await waitFor(async () => expect((await fetchOwnProfile(user)).credentials[0].expiresOn).toBeNull());
  });

  it('marks an expired licence on the profile', async () => {
    await openProfile([expiredLicense]);

    expect(await screen.findByText('Expired 31 March 2020')).toBeOnTheScreen();
  });

  it("leaves an expired licence off the card's preview", async () => {
    await openProfile([{ name: 'AIA' }, expiredLicense, { name: 'LEED AP' }]);

    await pressButton('Business Card');

    expect(await screen.findByText('AIA · LEED AP')).toBeOnTheScreen();
  });
});

describe('Portfolio PDF', () => {
  beforeEach(() => {
    jest.mocked(printToFileAsync).mockImplementation(async () => ({ uri: createCachedFile(), numberOfPages: 2 }));
  });

  /** The projects are titled "Project 1", "Project 2" and so on. */
  async function openPdfScreen(projectCount: number) {
    const user = await createTestUser({ displayName: 'Díaz/Okafor' });
    const photoKeys = [await uploadTestMedia(user)];
    for (let index = 1; index <= projectCount; index++)
      await createTestProject(user, { title: `Project ${index}`, photoKeys });
    await launchSignedIn(user, 'Profile');
    await pressButton('Portfolio PDF');
  }

  async function sharePdf() {
    await pressButton('Share PDF');
    await waitFor(() => expect(shareAsync).toHaveBeenCalled());
    return jest.mocked(printToFileAsync).mock.lastCall?.[0];
  }

  it('shares a file that is named after the user', async () => {
    await openPdfScreen(1);

    await sharePdf();

    expect(jest.mocked(shareAsync).mock.lastCall?.[0]).toMatch(/\/Díaz_Okafor - Portfolio\.pdf$/);
  });

  it('prints only the selected projects', async () => {
    await openPdfScreen(3);
    await pressControl('checkbox', 'Project 2');

    const printOptions = await sharePdf();

    expect(printOptions?.html?.match(/Project \d(?=<\/h2>)/g)).toEqual(['Project 1', 'Project 3']);
  });

  it('prints on the chosen paper', async () => {
    await openPdfScreen(1);
    await pressControl('radio', 'A4');

    const printOptions = await sharePdf();

    expect([printOptions?.width, printOptions?.height]).toEqual([595, 842]);
  });

  it('refuses a 21st project', async () => {
    await openPdfScreen(21);

    await pressControl('checkbox', 'Project 21');

    expect(await screen.findByText(/^A PDF holds up to 20 projects/)).toBeOnTheScreen();
  });

  it('cannot share an empty selection', async () => {
    await openPdfScreen(1);

    await pressButton('Clear selection');

    expect(screen.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
  });

  it('says when the phone is offline', async () => {
    await openPdfScreen(1);
    await screen.findByText('1 project selected');
    setOnline(false);

    await pressButton('Share PDF');

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  });

  it('shows no share sheet after the user has left the screen', async () => {
    let finishPrinting = () => {};
    jest.mocked(printToFileAsync).mockReturnValueOnce(
      new Promise((resolve) => {
        finishPrinting = () => resolve({ uri: createCachedFile(), numberOfPages: 2 });
      }),
    );
    await openPdfScreen(1);
    await pressButton('Share PDF');
    await waitFor(() => expect(printToFileAsync).toHaveBeenCalled());
    await pressButton('Back');

    await act(async () => finishPrinting());

    expect(shareAsync).not.toHaveBeenCalled();
  });

  it('offers to add a project when there is none', async () => {
    await openPdfScreen(0);

    expect(await screen.findByRole('button', { name: 'Add a project' })).toBeOnTheScreen();
  });
});
