export interface Weather {
  tempC: number;
  windKph: number;
  windDir: string;
  condition: string;
  humidity: number;
}

export interface WeatherProvider {
  /** Rejects when the weather is unavailable. */
  fetch(lat: number, lon: number, at: Date): Promise<Weather>;
}
