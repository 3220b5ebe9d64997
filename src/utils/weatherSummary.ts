import type { FlightWeather } from '../models/flight';
import {
  convertToDisplayUnit,
  type DisplayUnit,
  SPEED_UNITS,
  TEMPERATURE_UNITS,
} from '../models/flights/flightUnits';

import type { Formatter } from './formatter';
import { joinDetails } from './text';

/** Returns up to two lines: "Cloudy, 6 °C" and "Wind SW 18 km/h · Humidity 71%". */
export function formatWeather(weather: FlightWeather, { distanceUnit, formatDecimal }: Formatter): string[] {
  const formatValue = (value: number | null, unit: DisplayUnit) =>
    value !== null && `${formatDecimal(convertToDisplayUnit(value, unit), 0)} ${unit.symbol}`;
  const temperature = formatValue(weather.weatherTempC, TEMPERATURE_UNITS[distanceUnit]);
  const windSpeed = formatValue(weather.weatherWindKph, SPEED_UNITS[distanceUnit]);
  const wind = [weather.weatherWindDir, windSpeed].filter(Boolean).join(' ');
  return [
    [weather.weatherCondition, temperature].filter(Boolean).join(', '),
    joinDetails([
      wind && `Wind ${wind}`,
      weather.weatherHumidity !== null && `Humidity\u00a0${weather.weatherHumidity}%`,
    ]),
  ].filter((line) => line !== '');
}
