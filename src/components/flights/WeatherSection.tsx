export function WeatherSection() {
  return null;
}
