import { useAppContext } from '../../hooks/useAppContext';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { useSettingsStore } from '../../stores/settingsStore';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';
import { SwitchRow } from '../ui/SwitchRow';

export function WeatherSection() {
  const { weatherProvider } = useAppContext();
  const autoWeather = useSettingsStore((settings) => settings.autoWeather);
  const updateSettings = useUpdateSettings();
  return (
    <Section title="Weather">
      <Card isList>
        <SwitchRow
          icon="weather-partly-cloudy"
          title="Auto-fill weather (sends location to weather service)"
          subtitle={
            weatherProvider === null
              ? 'This version has no weather service, so nothing is sent and you enter the weather by hand.'
              : 'Sends one position when you stop a flight.'
          }
          value={autoWeather}
          onChange={(value) => updateSettings({ autoWeather: value })}
        />
      </Card>
    </Section>
  );
}
