import type { Role } from '@handrail/contract';
import {
  act,
  fireEvent,
  isHiddenFromAccessibility,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { Platform } from 'react-native';
import type { PersistentState, PhonePlatform } from '../../dev/phone/phoneState';
import {
  createSimulatedPhone,
  type PhoneControls,
  type SimulatedPhone,
} from '../../dev/phone/simulatedPhone';
import type { Fault } from '../../dev/workspace/gateway';
import type { WorkspaceOptions } from '../../server/test/support/workspace';
import { App } from '../src/shell/App';
import { startTestBackend, type Backend } from './backend';

interface LaunchOptions {
  /** Without a role, the app stays at Sign-in. */
  role?: Role;
  workspaceOptions?: WorkspaceOptions;
  phoneState?: Partial<PersistentState>;
}

// Responses from a real server arrive at any time, so React must not expect every update to be inside `act`.
beforeEach(() => void Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }));

/** Operates the app as a person would. Assert with Testing Library's `screen`. */
export class LaunchedApp {
  readonly workspace: Backend['workspace'];
  readonly gateway: Backend['gateway'];
  /** Replaced by `relaunch`. */
  phone: SimulatedPhone;

  constructor({ workspace, gateway }: Backend, state?: Partial<PersistentState>) {
    this.workspace = workspace;
    this.gateway = gateway;
    this.phone = this.renderApp(state);
  }

  /** Kills the app and starts it again on the same phone. */
  relaunch() {
    this.phone.controls.killProcess();
    screen.unmount();
    this.phone = this.renderApp({}, this.phone.storage);
  }

  async controlPhone(operate: (controls: PhoneControls) => unknown) {
    await act(async () => void (await operate(this.phone.controls)));
  }

  /** A row is a button whose name is all of its text, so match one with a RegExp. */
  async pressButton(name: string | RegExp) {
    const button = await screen.findByRole('button', { name, disabled: false });
    await act(async () => fireEvent.press(button));
  }

  async fillField(label: string, text: string) {
    const field = await screen.findByLabelText(label);
    await act(async () => fireEvent.changeText(field, text));
  }

  /** React Navigation gives a tab the role `button` on iOS. */
  findTab(name: string) {
    return screen.findByRole(Platform.OS === 'ios' ? 'button' : 'tab', {
      name: new RegExp(`(^|, )${name}(,|$)`),
    });
  }

  async openTab(name: string) {
    const tab = await this.findTab(name);
    await act(async () => fireEvent.press(tab));
  }

  /** Starts from any tab. */
  async openMoreItem(title: string) {
    await this.openTab('More');
    await this.pressButton(title);
  }

  /** Opens a record through its `handrail://` link, from any screen. */
  async openRecord(type: string, id: string) {
    await this.controlPhone((controls) => controls.openIncomingLink(`handrail://${type}/${id}`));
  }

  async submitSignIn(person: { email: string; password: string }) {
    await this.fillField('E-mail', person.email);
    await this.fillField('Password', person.password);
    await this.pressButton('Sign in');
  }

  async signIn(person: { email: string; password: string }) {
    await this.submitSignIn(person);
    await this.findTab('More');
  }

  /** Pulls the visible list or screen. */
  async pullToRefresh() {
    const [scrollView] = screen.root.findAll(
      (node) =>
        String(node.type) === 'RCTScrollView' &&
        node.props.refreshControl &&
        !isHiddenFromAccessibility(node),
    );
    await act(async () => void scrollView!.props.refreshControl.props.onRefresh());
  }

  /** Withholds the answers to matching requests, and returns the function that releases them. */
  holdResponse(fault: Fault) {
    let releaseResponse = () => {};
    this.gateway.addFault({
      ...fault,
      holdUntil: new Promise<void>((resolve) => (releaseResponse = resolve)),
    });
    return releaseResponse;
  }

  async waitForToast(message: string) {
    await waitFor(() =>
      expect(this.phone.getState().toasts).toContainEqual(expect.objectContaining({ message })),
    );
  }

  private renderApp(state?: Partial<PersistentState>, storage?: SimulatedPhone['storage']) {
    const settings = { defaultWorkspaceHost: this.gateway.apiUrl };
    const phone = createSimulatedPhone({ platform: Platform.OS as PhonePlatform, settings, state, storage });
    render(<App ports={phone.ports} />);
    return phone;
  }
}

/** Renders the whole app on a simulated phone of the Jest project's platform, against the real server. */
export async function launchApp({ role, workspaceOptions, phoneState }: LaunchOptions = {}) {
  const app = new LaunchedApp(await startTestBackend(workspaceOptions), phoneState);
  await screen.findByRole('button', { name: 'Sign in' });
  if (role) await app.signIn(app.workspace[role]);
  return app;
}
