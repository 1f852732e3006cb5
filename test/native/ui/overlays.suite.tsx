import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Modal, Platform } from 'react-native';
import { Button } from '../../../app/src/ui/Button';
import { useConfirm } from '../../../app/src/ui/confirm';
import { Screen } from '../../../app/src/ui/Screen';
import { Sheet } from '../../../app/src/ui/Sheet';
import { renderUi } from '../renderUi';

function SessionSheet({ onAnswer = jest.fn() }) {
  const confirm = useConfirm();
  const confirmDeletion = async () =>
    onAnswer(await confirm({ title: 'Delete this session?', confirmLabel: 'Delete session' }));
  return (
    <Sheet visible title="Edit session" onClose={jest.fn()}>
      <Button label="Delete" onPress={confirmDeletion} />
    </Sheet>
  );
}

test.each([
  ['Delete session', true],
  ['Cancel', false],
])('pressing "%s" in a confirmation over a sheet resolves to %s', async (name, expected) => {
  const onAnswer = jest.fn();
  renderUi(<SessionSheet onAnswer={onAnswer} />);

  await userEvent.press(screen.getByRole('button', { name: 'Delete' }));
  await userEvent.press(screen.getByRole('button', { name }));

  expect(onAnswer).toHaveBeenCalledWith(expected);
  expect(screen.queryByText('Delete this session?')).toBeNull();
});

test('a sheet does not cover a screen that is pushed from it', () => {
  renderUi(<SessionSheet />, { routes: { 'sign-in': () => <Screen title="Sign in" /> } });
  expect(screen.getByText('Edit session')).toBeOnTheScreen();

  act(() => router.push('/sign-in'));

  expect(screen.queryByText('Edit session', { includeHiddenElements: true })).toBeNull();
});

test("Android's back button and VoiceOver's escape gesture close a sheet", () => {
  const onClose = jest.fn();
  renderUi(<Sheet visible title="Edit session" onClose={onClose} />);

  if (Platform.OS === 'android') fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  else fireEvent(screen.getByText('Edit session'), 'accessibilityEscape');

  expect(onClose).toHaveBeenCalledTimes(1);
});
