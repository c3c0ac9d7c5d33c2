import type * as Module from './background';

type Task = () => Promise<void>;

function load(nativeModule: object | null, currentState = 'background') {
  const tasks = new Map<string, () => Task>();
  jest.resetModules();
  jest.doMock('react-native', () => ({
    AppRegistry: { registerHeadlessTask: tasks.set.bind(tasks) },
    AppState: { currentState },
    TurboModuleRegistry: { get: (name: string) => name === 'BackgroundSync' && nativeModule },
  }));
  return { tasks, ...jest.requireActual<typeof Module>('./background') };
}

test('begin and end reach the native module, and a throw becomes a rejection', async () => {
  const begin = jest.fn();
  const end = () => {
    throw new Error('Exception in HostFunction');
  };
  const { background } = load({ begin, end });
  await background.begin();
  expect(begin).toHaveBeenCalledTimes(1);
  await expect(background.end()).rejects.toThrow('Exception in HostFunction');
});

test('a build without the module loads, and its calls reject', async () => {
  await expect(load(null).background.begin()).rejects.toThrow('not in this build');
});

test.each([
  ['active', true],
  ['background', false],
])("Android's task `sync` learns whether the app is in front (%s)", async (state, isInFront) => {
  const { background, tasks } = load(null, state);
  const task = jest.fn();
  background.onRun(task);
  await tasks.get('sync')?.()();
  expect(task.mock.calls).toEqual([[{ isInFront }]]);
});
