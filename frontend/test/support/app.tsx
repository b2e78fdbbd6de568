import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '@/App';
import { device } from './device';
import { server } from './server';

/** Leaves a sign-in on the device, as an earlier launch would. */
export function storeSignIn(tokenLifetime?: number) {
  const { user, ...tokens } = server.signIn(tokenLifetime);
  device.secrets.items.set('tokens', JSON.stringify(tokens));
  device.database.items.set('user', JSON.stringify(user));
}

/** A cold start of the whole app, with whatever the device holds. */
export function launch(link?: string) {
  device.launchLink = link ?? null;
  return render(<App />);
}

export async function press(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export async function type(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}
