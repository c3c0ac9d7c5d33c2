import { screen } from '@testing-library/react-native';
import { startDay } from './support/courier';
import { control, hears, holdUp, sees, seesNo, showToCamera, tap, type } from './support/user';
import { setAirplaneMode } from './support/world';

beforeEach(async () => {
  await startDay();
  await tap('Scan');
});

async function find(text: string) {
  await type('Enter number', text);
  await tap('Find');
}

const offered = () =>
  screen
    .queryAllByRole('button', { name: /, RB\d+ME · / })
    .map(({ props }) => String(props.accessibilityLabel).split(',')[0]);

test.each([
  ['100000001', 'Marko Petrović', '20.00'],
  ['0009', 'Amra Hodžić', '124.00'],
  [' 00-09 me', 'Amra Hodžić', '124.00'],
])('typing "%s" offers %s, also offline, and opens no card by guess', async (text, name, due) => {
  await setAirplaneMode(true);
  await find(text);
  expect(offered()).toEqual([name]);
  expect(screen.queryByText('Not on your route')).toBeNull();
  await tap(new RegExp(`^${name}, RB`));
  await hears(`To collect: ${due} €`);
});

test('stops are offered while typing, the one that ends in the digits first', async () => {
  await type('Enter number', '001');
  await sees('Pick one of 4');
  expect(offered()).toEqual([
    'Marko Petrović',
    'Vasilije Marković',
    'Tijana Lakić',
    'Petar Čelebić',
  ]);
});

test('a part that no stop has can be looked up, and correcting it withdraws the answer', async () => {
  await find('0077');
  await sees('Not on your route');
  await control('Look it up');
  await type('Enter number', '007');
  await seesNo('Not on your route');
  expect(offered()).toEqual(['Ivana Kovačević']);
});

test('a code from the camera matches only exactly', async () => {
  await holdUp('100000001');
  await sees('Not on your route');
  expect(offered()).toEqual([]);
});

test('one misread frame is not called a stranger', async () => {
  await showToCamera(['RB1000000']);
  expect(screen.queryByText('Not on your route')).toBeNull();
});
