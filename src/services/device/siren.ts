// A browser's alarm sound. It loops by itself, so a hidden tab needs no timer for it.
import { createObservable, type Observable } from '../observable';

const LOOP_SEC = 2;
const BEEP_SEC = 0.25;
const BEEPS_HZ = [988, 740, 988, 740];
/** A browser that allows sound has started it by then. */
const START_TAKES_MS = 500;

const blocked = createObservable(false);
let audio: AudioContext | undefined;
let isWanted = false;
let playing: AbortController | undefined;

/** Browsers keep a page silent until it has been pressed, also after a reload. */
export const isSoundBlocked: Observable<boolean> = blocked;

function beepsOf({ sampleRate }: AudioContext) {
  const buffer = new AudioBuffer({ sampleRate, length: LOOP_SEC * sampleRate });
  const samples = Float32Array.from({ length: buffer.length }, (_, index) => {
    const second = index / sampleRate;
    const hertz = BEEPS_HZ[Math.floor(second / BEEP_SEC)] ?? 0;
    const swell = Math.sin(Math.PI * ((second / BEEP_SEC) % 1));
    return Math.sqrt(swell) * Math.sin(2 * Math.PI * hertz * second);
  });
  buffer.copyToChannel(samples, 0);
  return buffer;
}

function playUntil(context: AudioContext, stopped: AbortSignal) {
  const beeps = new AudioBufferSourceNode(context, {
    buffer: beepsOf(context),
    loop: true,
  });
  beeps.connect(context.destination);
  beeps.start();
  return new Promise(resolve =>
    stopped.addEventListener('abort', () => resolve(beeps.stop())),
  );
}

function follow() {
  const context = audio;
  if (!isWanted || context?.state !== 'running') {
    playing?.abort();
    playing = undefined;
  } else if (!playing) {
    const { signal } = (playing = new AbortController());
    // Of several tabs one sounds, and another takes over if it is closed.
    navigator.locks
      .request(
        'siren',
        { signal },
        () => signal.aborted || playUntil(context, signal),
      )
      .catch(error => signal.aborted || reportError(error));
  }
}

function askForSound() {
  void audio?.resume();
}

export const siren = {
  /** Ahead of any alarm, so that the first press anywhere allows the sound. */
  prepare() {
    if (audio) {
      return;
    }
    const context = (audio = new AudioContext());
    const readState = () => {
      blocked.set(context.state !== 'running');
      follow();
    };
    context.addEventListener('statechange', readState);
    setTimeout(readState, START_TAKES_MS);
    window.addEventListener('click', askForSound, true);
    window.addEventListener('keydown', askForSound, true);
  },
  sound(on: boolean) {
    isWanted = on;
    follow();
  },
};
