// What a user does and sees. Each query also checks every control that is rendered.
import { fireEvent, screen, within } from "@testing-library/react-native/pure";

import { waitUntil } from "./wait-until";

const CONTROL_ROLES = ["button", "checkbox", "link", "radio", "switch", "tab"];

function isControl({ type, props }) {
  const isPressable = typeof type === "string" && props.onClick !== undefined;
  return (isPressable || type === "TextInput") && !props["aria-hidden"];
}

function hasRoleAndName(control) {
  const label = control.props["aria-label"] ?? control.props.accessibilityLabel;
  if (control.type === "TextInput") return Boolean(label);
  return CONTROL_ROLES.includes(control.props.role) && Boolean(label || getText(control));
}

function expectAccessibleControls() {
  const controls = screen.UNSAFE_root.findAll(isControl);
  const invalidControls = controls.filter((control) => !hasRoleAndName(control));
  expect(invalidControls.map(({ props: { children, ...props } }) => props)).toEqual([]);
}

export function getText(element) {
  return typeof element === "string" ? element : element.children.map(getText).join("");
}

/** Returns the queries for the open modal sheet, which covers the screen, or else the screen. */
function getTopWindow() {
  return within(screen.UNSAFE_queryAllByType("Modal").at(-1) ?? screen.UNSAFE_root);
}

// `getBy` would format the whole tree for its error on each poll.
async function findElement(description, queryElement) {
  const element = await waitUntil(() => {
    const match = queryElement(getTopWindow());
    if (!match) throw new Error(`found no ${description} in: ${getText(screen.UNSAFE_root)}`);
    return match;
  });
  expectAccessibleControls();
  return element;
}

export function findRole(role, name, state) {
  return findElement(`${role} ${name}`, (queries) => queries.queryByRole(role, { name, ...state }));
}

export const findHeading = (name) => findRole("heading", name);
export const findAlert = (name) => findRole("alert", name);
export const findButton = (name) => findRole("button", name);
export const findText = (text) =>
  findElement(`text ${text}`, (queries) => queries.queryByText(text));
export const findLabel = (label) =>
  findElement(`label ${label}`, (queries) => queries.queryByLabelText(label));
export const findTestId = (testId) =>
  findElement(`testID ${testId}`, (queries) => queries.queryByTestId(testId));

/** Waits until the control is enabled, and presses it. */
export async function pressControl(role, name) {
  fireEvent.press(await findRole(role, name, { disabled: false }));
}

export const pressButton = (name) => pressControl("button", name);

export async function enterText(label, text) {
  fireEvent.changeText(await findLabel(label), text);
}

export function waitForTextRemoval(text) {
  return waitUntil(() => expect(screen.queryAllByText(text)).toHaveLength(0));
}
