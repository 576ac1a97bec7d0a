import { fakePhone } from './fakePhone';

export const getBrightnessLevel = async () => fakePhone.brightness;

export async function setBrightnessLevel(level: number) {
  fakePhone.brightness = level;
}
