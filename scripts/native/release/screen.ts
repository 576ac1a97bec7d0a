import assert from 'node:assert/strict';
import { SECOND } from '@guard/core/time/units';
import type { Phone } from './phone';
import { withDescendants, type NativeView } from './standIns/fabric';

const PATIENCE = 20 * SECOND;

const wordsIn = (views: NativeView[]) =>
  views
    .filter(({ name }) => name === 'RCTRawText')
    .map(({ props }) => props.text);

/** What a screen reader would say. */
const spokenName = (view: NativeView) =>
  view.props.accessibilityLabel ?? wordsIn(withDescendants(view)).join('');

const isUsable = ({ name, props }: NativeView) =>
  name !== 'RCTText' &&
  props.accessible &&
  !props.accessibilityState?.disabled &&
  !props.accessibilityState?.busy;

/** Waits, in the phone's time, for a usable control. The last in the tree is on top. */
export async function find(phone: Phone, name: string) {
  const { views } = phone.current().fabric;
  for (let waited = 0; waited < PATIENCE; waited += SECOND) {
    await phone.pass(SECOND);
    const found = views().findLast(
      view => isUsable(view) && spokenName(view) === name,
    );
    if (found) {
      return found;
    }
  }
  assert.fail(`No "${name}" to use among: ${wordsIn(views()).join(' | ')}`);
}

export async function press(phone: Phone, name: string) {
  phone.current().fabric.send(await find(phone, name), 'topClick');
}

export async function type(phone: Phone, name: string, text: string) {
  const field = await find(phone, name);
  phone.current().fabric.send(field, 'topChange', { text, eventCount: 1 });
}
