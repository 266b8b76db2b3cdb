import { fireEvent, screen } from 'expo-router/testing-library';

export const PATIENCE = { timeout: 30_000 };
export const press = async (role, name) =>
  fireEvent.press((await screen.findAllByRole(role, { name }, PATIENCE))[0]);
export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label, {}, PATIENCE), text);
export const see = async (text) => expect(await screen.findByText(text, {}, PATIENCE)).toBeOnTheScreen();
