import type { Weather, WeatherProvider } from '../src/device/weather';

import { createFakeControl } from './fakes/fakeControl';

export const FAKE_WEATHER: Weather = {
  tempC: 12,
  windKph: 18,
  windDir: 'SW',
  condition: 'Cloudy',
  humidity: 71,
};

const DELAY_MS = 10_000;

export function createFakeWeather() {
  const control = createFakeControl('Weather', ['fixed', 'delay 10 s', 'time out', 'refuse']);
  const provider: WeatherProvider = {
    fetch: () =>
      new Promise((resolve, reject) => {
        if (control.mode === 'fixed') resolve(FAKE_WEATHER);
        if (control.mode === 'delay 10 s') setTimeout(() => resolve(FAKE_WEATHER), DELAY_MS);
        if (control.mode === 'refuse') reject(new Error('Fake weather provider refused the request'));
        // In mode "time out" the promise never settles.
      }),
  };
  return { ...provider, control };
}
