export const WEATHER_CONDITIONS = ['Clear', 'Cloudy', 'Drizzle', 'Rain', 'Mist', 'Frost', 'Snow', 'Dust'];
export const WIND_DIRECTIONS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];
