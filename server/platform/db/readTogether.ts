import { setImmediate } from 'node:timers/promises';

const MAX_INPUTS = 256;

/** Inputs that arrive in one turn of the event loop share one `read`, and each gets all that it found. */
export function readTogether<Input, Found>(
  read: (inputs: Input[]) => Promise<Found>,
) {
  let open: { inputs: Input[]; found: Promise<Found> } | undefined;

  async function readSoon(inputs: Input[]) {
    await setImmediate();
    open = open?.inputs === inputs ? undefined : open;
    return read(inputs);
  }

  return (input: Input) => {
    if (!open || open.inputs.length >= MAX_INPUTS) {
      const inputs: Input[] = [];
      open = { inputs, found: readSoon(inputs) };
    }
    open.inputs.push(input);
    return open.found;
  };
}
