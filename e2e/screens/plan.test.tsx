import { act, screen, waitFor, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import {
  backOnRoute,
  deliver,
  fail,
  open,
  rowNames,
  scrollThroughList,
  startDay,
  startShift,
} from './support/courier';
import {
  back,
  control,
  hears,
  sees,
  seesNo,
  setKeyboardShown,
  showToCamera,
  signIn,
  tap,
  type,
} from './support/user';
import { holdUndoWait, launchApp, office, phone, requests } from './support/world';

const seesNext = (recipient: string) =>
  waitFor(() =>
    expect(within(screen.getByLabelText('Next stop')).getByText(recipient)).toBeOnTheScreen(),
  );

const seesFirst = (...names: string[]) =>
  waitFor(() => expect(rowNames().slice(0, names.length)).toEqual(names));

describe('on the demo route', () => {
  beforeEach(startDay);

  test('the next stop leads, and once it is finished it goes to the end', async () => {
    await seesNext('Amra Hodžić');
    await deliver('Amra Hodžić');
    await seesNext('Tijana Lakić');
    await scrollThroughList();
    await waitFor(() => expect(rowNames().indexOf('Amra Hodžić')).toBe(11));
    await control('Done', 'heading');
  });

  test('the next stop is one tap from the maps app', async () => {
    jest.mocked(Linking.openURL).mockClear().mockResolvedValue();
    await tap('Navigate');
    expect(jest.mocked(Linking.openURL).mock.calls).toEqual([
      [expect.stringContaining('Jovana%20Toma%C5%A1evi%C4%87a%2041')],
    ]);
  });

  test("a row shows its number's last digits, and that it has a note", async () => {
    await type('Search', 'Marko Petrović');
    await control('Marko Petrović, 20.00 €, Njegoševa 28/12, Has a note, Out for delivery');
    await sees('…0001');
  });

  test('a folded group hides its stops, but not from a search', async () => {
    await scrollThroughList();
    await tap('Podgorica, Centar, 2 stops');
    await waitFor(() => expect(rowNames()).toHaveLength(10));
    expect(await control('Podgorica, Centar, 2 stops')).toBeCollapsed();
    await type('Search', 'djurovic');
    await waitFor(() => expect(rowNames()).toEqual(['Ana Đurović']));
  });

  test('a group, or a whole city, is moved, and the suggested order comes back', async () => {
    await tap('Order');
    await tap('Move to the top: All of Podgorica, 6 stops');
    await tap('Move down: Blok V, Podgorica · 1 stop');
    await tap('OK');
    await seesFirst('Marko Petrović', 'Ana Đurović', 'Jelena Vuković', 'Milica Šćepanović');
    await tap('Order');
    await tap('Use the suggested order');
    await tap('OK');
    await seesNext('Amra Hodžić');
  });

  test('any stop is made next, and after it the route goes on where it was', async () => {
    await open('Stefan Popović');
    await tap('Make next');
    await seesNext('Stefan Popović');
    await seesFirst('Stefan Popović', 'Amra Hodžić');
    await deliver('Stefan Popović');
    await seesNext('Amra Hodžić');
  });

  test('Later takes a stop out of next, shows on its row and card, sends nothing and comes off', async () => {
    const writes = () => requests.filter(({ route }) => !route.startsWith('GET')).length;
    const before = writes();
    await tap(/^Amra Hodžić/);
    await tap('Later');
    await type('Time (optional)', '16.70');
    await tap('Save');
    await sees('Type a time such as 16 or 16:30.');
    await type('Time (optional)', '16h');
    await type('Note (optional)', ' Kod komšije ');
    await tap('Save');
    await seesNext('Tijana Lakić');
    await hears('Finished: 0 of 12');

    await tap('Later 1', 'radio');
    await tap(/^Amra Hodžić.*Out for delivery, Later, 16:00, Kod komšije$/);
    await sees('Kod komšije');
    await tap('Back on route');
    await seesNo('Kod komšije');
    await back();
    await seesNext('Amra Hodžić');
    expect(writes()).toBe(before);
  });

  test('the counts of the filters are of what the search matches', async () => {
    await deliver('Marko Petrović');
    await type('Search', 'podgorica');
    await control('All 6', 'radio');
    await control('To deliver 5', 'radio');
    await type('Search', 'budva');
    await control('Delivered 0', 'radio');
    await hears('Finished: 1 of 12');
  });

  test('a new sequence from the office says why the next stop is another', async () => {
    await office.do('change', { trackingNumber: 'RB100000007ME', sequence: 1 });
    await tap(/^Refresh/);
    await seesNext('Ivana Kovačević');
    await sees('The office changed the driving order.');
  });

  test('the results of a search get the room that the keyboard leaves', async () => {
    await type('Search', 'Bajova');
    await control('All 1', 'radio');
    await act(() => setKeyboardShown(true));
    expect(screen.queryByRole('radio', { name: 'All 1' })).toBeNull();
    await control(/^Petar Čelebić/);
    await act(() => setKeyboardShown(false));
    await control('All 1', 'radio');
  });

  test('after Save a bar names the outcome, and Undo says what it took back', async () => {
    holdUndoWait();
    await deliver('Amra Hodžić');
    await sees('Delivered · Amra Hodžić · 124.00 €');
    await seesNo(/^Saved/);
    await tap('Undo');
    await sees('Undone: Delivered · Amra Hodžić · 124.00 €');
    await seesNext('Amra Hodžić');
    await hears('Collected: 0.00 €');
  });

  test('the bar goes when the wait is over', async () => {
    const letPass = holdUndoWait();
    await fail('Amra Hodžić', 'Postponed');
    await sees('Failed · Amra Hodžić');
    await letPass();
    await seesNo('Undo');
    await waitFor(async () => expect((await office.arrivals()).events).toHaveLength(1));
  });

  test('an Undo that the disk refuses says so, and the outcome stands', async () => {
    holdUndoWait();
    await deliver('Amra Hodžić');
    jest.spyOn(phone.storage, 'delete').mockImplementation(() => {
      throw new Error('disk I/O error');
    });
    await tap('Undo');
    await sees(/^Not undone/);
    await hears('Collected: 124.00 €');
  });

  test('a Save that came by Scan also clears the search and a filter that hides the next stop', async () => {
    await tap('Failed 0', 'radio');
    await type('Search', 'budva');
    await tap('Scan');
    await showToCamera(['RB100000001ME']);
    await tap('Delivered');
    await tap(/^Save/);
    await backOnRoute();
    await seesNext('Amra Hodžić');
  });
});

describe('on a realistic day', () => {
  beforeEach(async () => {
    await launchApp();
    await signIn('route@example.com');
    await startShift();
  });

  test("a door's parcels are one row with their total, and one Save", async () => {
    holdUndoWait();
    await type('Search', 'boskovic');
    await waitFor(() => expect(rowNames()).toHaveLength(1));
    await tap('Milena Bošković, 53.30 €, Hercegovačka 20, Has a note, Out for delivery, 3 parcels');
    await tap('Delivered');
    await tap('Save 53.30 €');
    await sees('Delivered · Milena Bošković · 3 parcels · 53.30 €');
  });

  test("a search for one of a door's numbers leads with that parcel, and keeps the total", async () => {
    await type('Search', 'RB100000138ME');
    await sees('…0138');
    await control(/^Milena Bošković, 53\.30/);
  });

  test('a city written with its postcode is no group of its own', async () => {
    await type('Search', 'Đoka Miraševića');
    await control('All 2', 'radio');
    const headings = screen.getAllByRole('heading').map(({ children }) => children.join(''));
    expect(headings).toEqual(['Route', 'Podgorica', 'Blok V']);
  });
});
