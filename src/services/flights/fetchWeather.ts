import type { WeatherProvider } from '../../device/weather';
import { flightSchema, type FlightWeather } from '../../models/flight';
import type { Coordinate } from '../../models/geometry';
import type { AppContext } from '../dependencies';

const TIMEOUT_MS = 8000;

const weatherSchema = flightSchema.pick({
  weatherTempC: true,
  weatherWindKph: true,
  weatherWindDir: true,
  weatherCondition: true,
  weatherHumidity: true,
});

async function requestWeather(provider: WeatherProvider, { lat, lon }: Coordinate, at: number) {
  const weather = await provider.fetch(lat, lon, new Date(at));
  return weatherSchema.parse({
    weatherTempC: weather.tempC,
    weatherWindKph: weather.windKph,
    weatherWindDir: weather.windDir,
    weatherCondition: weather.condition,
    weatherHumidity: Math.round(weather.humidity),
  });
}

/** Rejects with no provider, when offline, on a refusal or an invalid answer, and after TIMEOUT_MS. */
export async function fetchWeather(
  { weatherProvider, connectivity }: Pick<AppContext, 'weatherProvider' | 'connectivity'>,
  position: Coordinate,
  at: number,
): Promise<FlightWeather> {
  if (weatherProvider === null) throw new Error('weatherProvider is null');
  if (!(await connectivity.isOnline())) throw new Error('The device is offline');

  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error(`Weather request timed out after ${TIMEOUT_MS} ms`)),
      TIMEOUT_MS,
    );
  });
  try {
    return await Promise.race([requestWeather(weatherProvider, position, at), timeout]);
  } finally {
    clearTimeout(timer);
  }
}
