import { act, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { RootErrorBoundary } from '../../../app/src/navigation/RootErrorBoundary';
import { TabNavigator } from '../../../app/src/navigation/TabNavigator';
import { listVisibleTabs, TABS } from '../../../app/src/navigation/tabs';
import { useDiscardGuard } from '../../../app/src/ui/discardGuard';
import { Screen } from '../../../app/src/ui/Screen';
import { renderUi } from '../renderUi';

const HOME = <Screen header="tab" title="Home" />;

function DirtyForm() {
  useDiscardGuard(true);
  return <Screen title="New post" />;
}

test('Back goes to Home when a link left no history', async () => {
  const routes = { book: () => <Screen title="Dune" /> };
  const app = renderUi(HOME, { routes, initialUrl: '/book' });
  await userEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect(app.getPathname()).toBe('/');
});

test.each([
  ['Keep editing', '/compose'],
  ['Discard', '/'],
])('answering "%s" on leaving a dirty form ends on %s', async (name, expected) => {
  const app = renderUi(HOME, { routes: { compose: DirtyForm } });
  act(() => router.push('/compose'));

  await userEvent.press(screen.getByRole('button', { name: 'Back' }));
  await userEvent.press(screen.getByRole('button', { name }));

  expect(app.getPathname()).toBe(expected);
});

test('pressing a tab opens its route', async () => {
  const tabRoutes = Object.fromEntries(TABS.map(({ name }) => [name, () => null]));
  const _layout = () => <TabNavigator visibleTabs={listVisibleTabs('reader')} />;
  const app = renderUi(HOME, { routes: { ...tabRoutes, _layout } });

  await userEvent.press(screen.getByRole('tab', { name: 'Log' }));

  expect(app.getPathname()).toBe('/log');
  expect(screen.getByRole('tab', { name: 'Log' })).toBeSelected();
});

test('the error boundary offers a retry', async () => {
  const retry = jest.fn();
  renderUi(<RootErrorBoundary error={new Error('render failed')} retry={retry} />);
  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(retry).toHaveBeenCalledTimes(1);
});
