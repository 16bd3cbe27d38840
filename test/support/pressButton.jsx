import { act, fireEventAsync, screen } from '@testing-library/react-native';

const FRAME_DURATION_MS = 16;

/** Presses the button once it is enabled, and renders the next frame, in which the store notifies. */
export async function pressButton(name, eventName = 'press') {
  await fireEventAsync(await screen.findByRole('button', { name, disabled: false }), eventName);
  await act(() => jest.advanceTimersByTimeAsync(FRAME_DURATION_MS));
}
