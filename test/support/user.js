import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

/** Words outside a Text, which a browser shows and a phone refuses. */
const bareWords = (node) =>
  (node?.children ?? []).flatMap((child) => {
    if (typeof child !== 'string') return bareWords(child);
    return node.type === 'Text' ? [] : [child];
  });

export async function see(...texts) {
  for (const text of texts) await screen.findAllByText(text);
  expect([screen.toJSON()].flat().flatMap(bareWords)).toEqual([]);
}

export const seeNo = (text) => waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

function pressableAround(element) {
  if (!element) return null;
  const isPressable = typeof element.type === 'string' && element.props.onClick;
  return isPressable ? element : pressableAround(element.parent);
}

export const openModals = () => screen.UNSAFE_root.findAll(({ type }) => type === 'Modal');

/** Presses each control in turn, by its words or else its label. An open sheet covers the rest. */
export async function tap(...names) {
  for (const name of names) {
    await waitFor(() => {
      const front = within(openModals().at(-1) ?? screen.UNSAFE_root);
      const control = [front.queryAllByText, front.queryAllByLabelText].reduce(
        (found, query) => found ?? query(name).map(pressableAround).find(Boolean),
        null,
      );
      if (!control) throw new Error(`Nothing called ${name} can be pressed.`);
      fireEvent.press(control);
    });
  }
}

/** A question's card shares its label with the control inside it. */
const innermost = (label) => screen.getAllByLabelText(label).at(-1);

export const type = (label, text) =>
  waitFor(() => void fireEvent.changeText(innermost(label), text));

export const choose = (group, option) =>
  waitFor(() => void fireEvent.press(within(innermost(group)).getByText(option)));

export async function signIn(server, email) {
  await type('School email', email);
  await tap('Email me a code');
  await see(/a code is on its way/);
  await type('Six-digit code', await server.lastCode());
}
